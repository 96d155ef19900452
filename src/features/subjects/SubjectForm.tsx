import { usePreventRemove } from 'expo-router/react-navigation';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { navigateBack } from '@/components/navigateBack';
import { openPaywall } from '@/components/openPaywall';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { spacing } from '@/components/theme';
import { useGuardedSave } from '@/components/useGuardedSave';
import { useSafeHeight } from '@/components/useSafeHeight';
import type { Subject } from '@/domain/subject';
import { getCompetingSubjects, validateSubjectName } from '@/domain/subjectName';
import { strings } from '@/i18n/strings';
import { BlockPreview } from '@/scene/BlockPreview';
import type { SubjectDraft } from '@/state/createSubjectActions';
import { useActions } from '@/state/runtimeContext';
import { useActiveSubjects } from '@/state/subjectQueries';

import { ColorPicker } from './ColorPicker';
import { NameField } from './NameField';
import { SubjectRemoval } from './SubjectRemoval';

/** Below this safe-area height the preview moves beside the field, which then stays above the keyboard. */
const LARGE_PREVIEW_MIN_HEIGHT = 750;

interface SubjectFormProps {
  /** Undefined for a new subject. */
  subject: Subject | undefined;
  initialDraft: SubjectDraft;
}

export function SubjectForm({ subject, initialDraft }: SubjectFormProps): ReactElement {
  const { addSubject, editSubject } = useActions();
  const trySave = useGuardedSave();
  const activeSubjects = useActiveSubjects();
  const hasLargePreview = useSafeHeight() >= LARGE_PREVIEW_MIN_HEIGHT;

  const [name, setName] = useState(initialDraft.name);
  const [colorHex, setColorHex] = useState(initialDraft.colorHex);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [status, setStatus] = useState<'editing' | 'confirming_discard' | 'closing'>('editing');

  const hasChanges = name !== initialDraft.name || colorHex !== initialDraft.colorHex;
  const nameError = validateSubjectName(name, getCompetingSubjects(subject, activeSubjects));
  const isErrorShown = status !== 'closing' && (nameError !== 'empty' || hasSubmitted);

  usePreventRemove(hasChanges && status !== 'closing', () => setStatus('confirming_discard'));
  // The write renders the screens beneath, so the navigation gets a frame of its own.
  const isClosing = useDeferredValue(status === 'closing');
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);

  function submitForm(): void {
    setHasSubmitted(true);
    const draft = { name, colorHex };
    const result = subject ? editSubject(subject, draft) : addSubject(draft);
    if (result === 'saved') setStatus('closing');
    if (result === 'needs_pro') openPaywall('subjects');
  }

  function handleSubmit(): void {
    if (status !== 'closing') trySave(submitForm);
  }

  return (
    <Screen
      title={subject ? strings.subjects.editTitle : strings.subjects.newTitle}
      navigation="close"
      footer={
        <Button
          label={strings.subjects.save}
          isDisabled={status === 'closing'}
          onPress={handleSubmit}
        />
      }
    >
      {hasLargePreview && (
        <View style={styles.preview}>
          <BlockPreview colors={[colorHex]} width={124} minutes={45} hasGlow />
        </View>
      )}
      <Section title={strings.subjects.name}>
        <NameField
          name={name}
          error={isErrorShown ? nameError : null}
          hasAutoFocus={!subject}
          accessory={!hasLargePreview && <BlockPreview colors={[colorHex]} width={56} />}
          onChange={setName}
          onSubmit={handleSubmit}
        />
      </Section>
      <Section title={strings.subjects.color}>
        <ColorPicker selectedColor={colorHex} onSelect={setColorHex} />
      </Section>
      {subject && (
        <SubjectRemoval
          subject={subject}
          hasUnsavedChanges={hasChanges}
          onRemoved={() => setStatus('closing')}
        />
      )}
      {status === 'confirming_discard' && (
        <ConfirmSheet
          title={strings.subjects.discardTitle}
          message={strings.subjects.discardBody}
          confirmLabel={strings.subjects.discardConfirm}
          cancelLabel={strings.subjects.keepEditing}
          onConfirm={() => setStatus('closing')}
          onCancel={() => setStatus('editing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    paddingTop: spacing.xxl + spacing.sm,
    paddingBottom: spacing.lg,
  },
});
