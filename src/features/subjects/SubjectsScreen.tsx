import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { openPaywall } from '@/components/openPaywall';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { spacing } from '@/components/theme';
import { canAddSubject } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { GapIllustration } from '@/scene/GapIllustration';
import { useIsPro } from '@/state/storeHooks';
import { useSubjects, useSubjectSeconds } from '@/state/subjectQueries';

import { ArchivedSubjectRow } from './ArchivedSubjectRow';
import { SortableSubjectList } from './SortableSubjectList';

export function SubjectsScreen(): ReactElement {
  const isPro = useIsPro();
  const subjects = useSubjects();
  const secondsById = useSubjectSeconds();
  const activeSubjects = subjects.filter((subject) => !subject.archived);
  const archivedSubjects = subjects.filter((subject) => subject.archived);

  function handleAdd(): void {
    if (canAddSubject(activeSubjects.length, isPro)) router.navigate('/subject/new');
    else openPaywall('subjects');
  }

  return (
    <Screen
      title={strings.subjects.title}
      navigation="back"
      footer={<Button icon="add" label={strings.subjects.add} onPress={handleAdd} />}
    >
      {activeSubjects.length > 0 ? (
        <Section footnote={isPro ? undefined : strings.subjects.freeCount(activeSubjects.length)}>
          <SortableSubjectList subjects={activeSubjects} secondsById={secondsById} />
        </Section>
      ) : (
        <View style={styles.empty}>
          <GapIllustration />
          <Message title={strings.subjects.emptyTitle} body={strings.subjects.emptyBody} />
        </View>
      )}
      {archivedSubjects.length > 0 && (
        <Section title={strings.subjects.archived}>
          <RowGroup>
            {archivedSubjects.map((subject) => (
              <ArchivedSubjectRow
                key={subject.id}
                subject={subject}
                completedSeconds={secondsById.get(subject.id) ?? 0}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
