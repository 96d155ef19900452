import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n/strings';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radius, spacing } from './theme';
import { createStylesHook } from './themeContext';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** For a notice that floats over cards. */
  isProminent?: boolean;
  onDismiss?: () => void;
}

/** A neutral message. */
export function Notice({
  icon,
  message,
  onDismiss,
  isProminent = false,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.notice, isProminent && styles.prominent]}>
      <Icon name={icon} color="textSecondary" />
      <Text variant="note" style={[styles.message, !onDismiss && styles.trailingMessage]}>
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={strings.common.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md + 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prominent: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  message: { flex: 1, marginStart: spacing.md, paddingVertical: spacing.md },
  trailingMessage: { marginEnd: spacing.md },
}));
