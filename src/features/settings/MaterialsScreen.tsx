import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openPaywall } from '@/components/openPaywall';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { useGuardedSave } from '@/components/useGuardedSave';
import { getEffectiveMaterial, MATERIALS } from '@/domain/material';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useIsPro, useSetting } from '@/state/storeHooks';

import { MaterialCard } from './MaterialCard';

export function MaterialsScreen(): ReactElement {
  const { savePreferences } = useActions();
  const trySave = useGuardedSave();
  const isPro = useIsPro();
  const selectedMaterial = getEffectiveMaterial(useSetting('material'), isPro);

  return (
    <Screen
      title={strings.materials.title}
      navigation="back"
      footer={
        isPro ? undefined : (
          <Button label={strings.materials.unlock} onPress={() => openPaywall('materials')} />
        )
      }
    >
      <Text color="textSecondary" style={styles.note}>
        {strings.materials.note}
      </Text>
      <View role="radiogroup" aria-label={strings.materials.title} style={styles.grid}>
        {MATERIALS.map((material) => {
          const isLocked = getEffectiveMaterial(material, isPro) !== material;
          return (
            <MaterialCard
              key={material}
              material={material}
              isSelected={material === selectedMaterial}
              isLocked={isLocked}
              onPress={() =>
                isLocked ? openPaywall('materials') : trySave(() => savePreferences({ material }))
              }
            />
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
