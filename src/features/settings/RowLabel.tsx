import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';

export interface RowLabelProps {
  icon: IconName;
  label: string;
}

export function RowLabel({ icon, label }: RowLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <Icon name={icon} size={17} color="primaryText" />
      </View>
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.primaryTint,
  },
  label: { flex: 1 },
}));
