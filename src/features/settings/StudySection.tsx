import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/components/theme';
import { useGuardedSave } from '@/components/useGuardedSave';
import { APPEARANCES } from '@/domain/settings';
import { formatNumber } from '@/i18n/format';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useIsPro, useSetting } from '@/state/storeHooks';
import { useActiveSubjects } from '@/state/subjectQueries';

import { SettingsRow } from './SettingsRow';

const text = strings.settings;

export function StudySection(): ReactElement {
  const { savePreferences } = useActions();
  const trySave = useGuardedSave();
  const isPro = useIsPro();
  const subjectCount = useActiveSubjects().length;
  const material = useSetting('material');
  const appearance = useSetting('appearance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title={text.study}>
      <RowGroup>
        <SettingsRow
          icon="library-outline"
          label={strings.subjects.title}
          value={formatNumber(subjectCount)}
          onPress={() => router.navigate('/subjects')}
        />
        <SettingsRow
          icon="diamond-outline"
          label={strings.materials.title}
          value={isPro ? strings.materials.names[material] : text.pro}
          onPress={() => router.navigate('/materials')}
        />
        <SettingsRow
          icon="contrast"
          label={text.appearance}
          value={text.appearances[appearance]}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={text.appearance} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={text.appearance} style={styles.options}>
            {APPEARANCES.map((option) => (
              <OptionRow
                key={option}
                label={text.appearances[option]}
                isSelected={option === appearance}
                onPress={() => {
                  setIsSheetOpen(false);
                  trySave(() => savePreferences({ appearance: option }));
                }}
              />
            ))}
          </View>
          <Button
            variant="link"
            label={strings.common.cancel}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
