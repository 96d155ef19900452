import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { spacing } from '@/components/theme';
import { strings } from '@/i18n/strings';

/** Shown without an active subject: at first launch, or when every subject is archived. */
export function EmptyControls({ isFirstLaunch }: { isFirstLaunch: boolean }): ReactElement {
  return (
    <View style={styles.controls}>
      <Message title={strings.tower.emptyTitle} body={strings.tower.emptyBody} />
      <View style={styles.actions}>
        <Button
          icon="add"
          label={strings.subjects.add}
          onPress={() => router.navigate('/subject/new')}
        />
        <Button
          variant="link"
          label={isFirstLaunch ? strings.tower.importHint : strings.tower.manageSubjects}
          onPress={() => router.navigate(isFirstLaunch ? '/import' : '/subjects')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.screen, marginBottom: -spacing.md },
  actions: { gap: spacing.xs },
});
