import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getPaywallHref } from '@/components/openPaywall';
import { canAddSubject, getFirstUnusedColor, isSubjectReadOnly } from '@/domain/subject';
import { useIsPro } from '@/state/storeHooks';
import { useActiveSubjects, useSubjects } from '@/state/subjectQueries';

import { SubjectForm } from './SubjectForm';

/** Edits the subject named by the route, or a new one. */
export function SubjectEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isPro = useIsPro();
  const subjects = useSubjects();
  const activeSubjects = useActiveSubjects();

  // Decided on opening: the form's own save or delete must not redirect it while it closes.
  const [{ subject, isProRequired, initialDraft }] = useState(() => {
    const storedSubject = subjects.find((candidate) => candidate.id === id);
    return {
      subject: storedSubject,
      isProRequired: storedSubject
        ? isSubjectReadOnly(storedSubject, activeSubjects, isPro)
        : !canAddSubject(activeSubjects.length, isPro),
      initialDraft: storedSubject ?? { name: '', colorHex: getFirstUnusedColor(subjects) },
    };
  });

  if (id !== undefined && !subject) return <Redirect href="/subjects" />;
  if (isProRequired) return <Redirect href={getPaywallHref('subjects')} />;
  return <SubjectForm subject={subject} initialDraft={initialDraft} />;
}
