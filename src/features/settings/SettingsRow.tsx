import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { spacing } from '@/components/theme';
import { Touchable } from '@/components/Touchable';

import { RowLabel, type RowLabelProps } from './RowLabel';

interface SettingsRowProps extends RowLabelProps {
  isBusy?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  value,
  isBusy = false,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel icon={icon} label={label} value={value} />
      {isBusy ? <Spinner /> : <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.md + 2 },
});
