import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openPaywall } from '@/components/openPaywall';
import { spacing } from '@/components/theme';
import { useToast } from '@/components/toastContext';
import { useGuardedSave } from '@/components/useGuardedSave';
import type { Subject } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';

import { SubjectSummary } from './SubjectSummary';

interface ArchivedSubjectRowProps {
  subject: Subject;
  completedSeconds: number;
}

export function ArchivedSubjectRow({
  subject,
  completedSeconds,
}: ArchivedSubjectRowProps): ReactElement {
  const { unarchiveSubject } = useActions();
  const trySave = useGuardedSave();
  const showToast = useToast();

  function handleUnarchive(): void {
    const result = unarchiveSubject(subject);
    if (result === 'needs_pro') openPaywall('subjects');
    if (result === 'duplicate') showToast(strings.subjects.unarchiveDuplicate(subject.name));
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <SubjectSummary subject={subject} completedSeconds={completedSeconds} />
      </View>
      <Button
        variant="link"
        label={strings.subjects.unarchive}
        accessibilityLabel={strings.subjects.spokenUnarchive(subject.name)}
        onPress={() => trySave(handleUnarchive)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Under large text the action moves below the name.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingEnd: spacing.xs,
  },
  summary: { flexDirection: 'row', flexGrow: 1, flexBasis: '60%' },
});
