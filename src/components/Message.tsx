import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

/** The centred heading and sentence of an empty, finished or failed state. */
export function Message({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.message}>
      <Text role="heading" variant="subtitle" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
