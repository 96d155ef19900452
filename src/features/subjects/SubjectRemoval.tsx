import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import { useGuardedSave } from '@/components/useGuardedSave';
import type { Subject } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { useActions } from '@/state/runtimeContext';
import { useHasSubjectSessions } from '@/state/subjectQueries';

interface SubjectRemovalProps {
  subject: Subject;
  /** Archiving closes the form, which would lose them. */
  hasUnsavedChanges: boolean;
  onRemoved: () => void;
}

/** Archive, and Delete for a subject without sessions. */
export function SubjectRemoval({
  subject,
  hasUnsavedChanges,
  onRemoved,
}: SubjectRemovalProps): ReactElement {
  const { archiveSubject, removeSubject } = useActions();
  const trySave = useGuardedSave();
  const hasSessions = useHasSubjectSessions(subject.id);
  const [isConfirming, setIsConfirming] = useState(false);

  const sessionsNote = hasSessions ? strings.subjects.archiveNote : null;
  const note =
    hasUnsavedChanges && !subject.archived ? strings.subjects.saveFirstNote : sessionsNote;

  function applyRemoval(action: (subject: Subject) => void): void {
    setIsConfirming(false);
    if (trySave(() => action(subject))) onRemoved();
  }

  return (
    <View>
      <View style={styles.actions}>
        {!subject.archived && (
          <Button
            variant="link"
            icon="archive-outline"
            label={strings.subjects.archive}
            isDisabled={hasUnsavedChanges}
            onPress={() => applyRemoval(archiveSubject)}
          />
        )}
        {!hasSessions && (
          <Button
            variant="destructiveLink"
            icon="trash-outline"
            label={strings.subjects.delete}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {note !== null && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.note}>
          {note}
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={strings.subjects.deleteTitle(subject.name)}
          message={strings.subjects.deleteBody}
          confirmLabel={strings.subjects.deleteConfirm}
          onConfirm={() => applyRemoval(removeSubject)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  note: { paddingHorizontal: spacing.xl },
});
