import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.inset}>
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
