import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { returnToTower } from '@/components/returnToTower';
import { spacing } from '@/components/theme';
import { useLayoutBox } from '@/components/useLayoutBox';
import type { Subject } from '@/domain/subject';
import { MINUTE_SECONDS } from '@/domain/time';
import { strings } from '@/i18n/strings';
import { getSessionLayout } from '@/scene/session/sessionLayout';
import { SessionScene } from '@/scene/session/SessionScene';
import { useMonthSessions } from '@/state/historyQueries';
import { useActions } from '@/state/runtimeContext';
import type { SessionPhase } from '@/state/stores';

import { EndingHeader, getEndingMessage } from './EndingHeader';
import { GiveUpControl } from './GiveUpControl';
import { KeepAwake } from './KeepAwake';
import { ProgressSurface } from './ProgressSurface';
import { RunningHeader } from './RunningHeader';
import { TapSurface } from './TapSurface';
import { useEndingAnimation } from './useEndingAnimation';
import { useFillProgress } from './useFillProgress';

const SESSION_HEADER_HEIGHT = 96;

interface SessionViewProps {
  phase: Exclude<SessionPhase, { kind: 'idle' | 'starting' }>;
  subject: Subject;
}

export function SessionView({ phase, subject }: SessionViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { retryOutcomeWrite } = useActions();
  const [box, handleLayout] = useLayoutBox();
  const [isTimeShown, setIsTimeShown] = useState(false);

  const { session } = phase;
  const monthSessions = useMonthSessions(session.monthKey);
  const towerBlocks = monthSessions.filter(({ id }) => id !== session.id);
  const endedBlock = monthSessions.find(({ id }) => id === session.id) ?? null;
  const endedStatus = phase.kind === 'ended' ? phase.outcome.status : null;
  const endingMessage = endedStatus && getEndingMessage(endedStatus, subject, session);

  const progress = useFillProgress(session);
  const endingTimeMs = useEndingAnimation(endedStatus);
  const plannedMinutes = session.plannedSeconds / MINUTE_SECONDS;

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {box && (
        <SessionScene
          layout={getSessionLayout(box, insets.top + SESSION_HEADER_HEIGHT, plannedMinutes)}
          colorHex={subject.colorHex}
          towerBlocks={towerBlocks}
          endedBlock={endedBlock}
          progress={progress}
          endingTimeMs={endingTimeMs}
        />
      )}
      {phase.kind === 'running' && (
        <ProgressSurface
          session={session}
          subjectName={subject.name}
          onTap={() => setIsTimeShown(!isTimeShown)}
        />
      )}
      {endingMessage && (
        <TapSurface
          label={endingMessage.title}
          hint={strings.session.skipHint}
          onTap={returnToTower}
        />
      )}
      <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
        {endingMessage ? (
          <EndingHeader {...endingMessage} />
        ) : (
          <RunningHeader
            session={session}
            subject={subject}
            isTimeShown={isTimeShown}
            hasTapHint={phase.kind === 'running' && towerBlocks.length === 0}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {phase.kind === 'running' && <GiveUpControl />}
        {phase.kind === 'unsaved' && (
          <>
            <Notice
              icon="cube-outline"
              message={
                phase.outcome.status === 'completed'
                  ? strings.session.unsavedBlock
                  : strings.session.unsavedGap
              }
            />
            <Button label={strings.common.tryAgain} onPress={retryOutcomeWrite} />
          </>
        )}
      </View>
      {phase.kind === 'running' && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: { paddingHorizontal: spacing.screen, pointerEvents: 'none' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
});
