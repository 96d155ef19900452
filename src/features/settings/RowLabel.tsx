import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';

export interface RowLabelProps {
  icon: IconName;
  label: string;
  value?: string;
}

export function RowLabel({ icon, label, value }: RowLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <Icon name={icon} size={17} color="primaryText" />
      </View>
      <View style={styles.text}>
        <Text style={styles.label}>{label}</Text>
        {value !== undefined && <Text color="textSecondary">{value}</Text>}
      </View>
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
  // Under large text the value moves below the label.
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
}));
