import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/components/theme';
import { useToast } from '@/components/toastContext';
import type { Subject } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useSessionState } from '@/state/storeHooks';

import { LengthPicker } from './LengthPicker';
import { SubjectPicker } from './SubjectPicker';

export function StartControls({ subjects }: { subjects: Subject[] }): ReactElement {
  const { startSession } = useActions();
  const showToast = useToast();
  const isStarting = useSessionState(({ phase }) => phase.kind === 'starting');

  function handleStart(): void {
    startSession().catch(() => showToast(strings.tower.startFailed));
  }

  return (
    <View style={styles.controls}>
      <SubjectPicker subjects={subjects} />
      <LengthPicker />
      <Button icon="play" label={strings.tower.start} isBusy={isStarting} onPress={handleStart} />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md - 2 } });
