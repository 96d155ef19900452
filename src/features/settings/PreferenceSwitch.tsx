import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { fixedColors, spacing } from '@/components/theme';
import { useTheme } from '@/components/themeContext';
import { useGuardedSave } from '@/components/toastContext';
import { useActions } from '@/state/runtimeContext';
import { useSetting } from '@/state/storeHooks';

import { RowLabel, type RowLabelProps } from './RowLabel';

interface PreferenceSwitchProps extends RowLabelProps {
  preference: 'isBreakOfferEnabled' | 'isEndSoundEnabled' | 'isKeepAwakeEnabled';
}

export function PreferenceSwitch({ icon, label, preference }: PreferenceSwitchProps): ReactElement {
  const { colors } = useTheme();
  const { savePreferences } = useActions();
  const save = useGuardedSave();
  const isOn = useSetting(preference);

  function togglePreference(): void {
    save(() => savePreferences({ [preference]: !isOn }));
  }

  return (
    <View style={styles.row}>
      {/* The label extends the switch's touch target. A screen reader finds the switch alone. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={togglePreference}
        style={styles.label}
      >
        <RowLabel icon={icon} label={label} />
      </Pressable>
      <View>
        <Switch
          aria-label={label}
          value={isOn}
          onValueChange={togglePreference}
          trackColor={{ false: colors.switchOff, true: colors.primary }}
          thumbColor={fixedColors.white}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.lg },
  label: { flex: 1, flexDirection: 'row' },
});
