import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { openPaywall } from '@/components/openPaywall';
import { spacing } from '@/components/theme';
import { useTheme } from '@/components/themeContext';
import { useGuardedSave } from '@/components/useGuardedSave';
import {
  FREE_SUBJECT_LIMIT,
  getSelectedSubject,
  isSubjectReadOnly,
  type Subject,
} from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { EdgeFade } from '@/scene/EdgeFade';
import { useActions } from '@/state/runtimeContext';
import { useIsPro, useSetting } from '@/state/storeHooks';

/** Leaves part of the previous chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 64;

export function SubjectPicker({ subjects }: { subjects: Subject[] }): ReactElement {
  const { savePreferences } = useActions();
  const { colors } = useTheme();
  const trySave = useGuardedSave();
  const isPro = useIsPro();
  const selectedId = getSelectedSubject(subjects, useSetting('lastSubjectId'), isPro)?.id;

  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedId ?? ''] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <View style={styles.row}>
      <View style={styles.scroll}>
        <ScrollView
          ref={scrollRef}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.chips, styles.scrollContent]}
        >
          <View role="radiogroup" aria-label={strings.tower.subject} style={styles.chips}>
            {subjects.map((subject) => {
              const { id, name } = subject;
              const isLocked = isSubjectReadOnly(subject, subjects, isPro);
              return (
                <Chip
                  key={id}
                  label={name}
                  colorHex={subject.colorHex}
                  isSelected={id === selectedId}
                  isLocked={isLocked}
                  accessibilityLabel={isLocked ? strings.common.needsPro(name) : name}
                  onPress={() => {
                    if (isLocked) openPaywall('subjects');
                    else trySave(() => savePreferences({ lastSubjectId: id }));
                  }}
                  onLayout={({ nativeEvent: { layout } }) => {
                    setChipOffsets((offsets) => ({ ...offsets, [id]: layout.x }));
                  }}
                />
              );
            })}
          </View>
          {subjects.length < FREE_SUBJECT_LIMIT && (
            <IconButton
              icon="add"
              variant="outlined"
              accessibilityLabel={strings.subjects.add}
              onPress={() => router.navigate('/subject/new')}
            />
          )}
        </ScrollView>
        <EdgeFade edge="right" color={colors.background} style={styles.fade} />
      </View>
      <IconButton
        icon="options-outline"
        variant="outlined"
        accessibilityLabel={strings.tower.manageSubjects}
        onPress={() => router.navigate('/subjects')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  scroll: { flex: 1, marginStart: -spacing.screen },
  scrollContent: { paddingStart: spacing.screen, paddingEnd: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm },
  fade: { width: spacing.lg, height: '100%' },
});
