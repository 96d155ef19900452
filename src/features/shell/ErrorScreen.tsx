import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { spacing } from '@/components/theme';
import { createStylesHook } from '@/components/themeContext';
import { GapIllustration } from '@/scene/GapIllustration';

interface ErrorScreenProps {
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
}

/** Needs no provider, as it also shows when the app could not start. */
export function ErrorScreen({
  title,
  body,
  actionLabel,
  onAction,
}: ErrorScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <GapIllustration />
      </View>
      <Message title={title} body={body} />
      <Button label={actionLabel} onPress={onAction} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingVertical: 2 * spacing.xxl,
  },
  illustration: { alignItems: 'center' },
}));
