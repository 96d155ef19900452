import type { ReactElement } from 'react';

import { Message } from '@/components/Message';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { FinalStatus, Session } from '@/domain/session';
import type { Subject } from '@/domain/subject';
import { strings } from '@/i18n/strings';
import { useIsInForeground } from '@/state/storeHooks';

interface EndingMessage {
  title: string;
  body: string;
}

export function getEndingMessage(
  status: FinalStatus,
  subject: Subject,
  session: Session,
): EndingMessage {
  const text = strings.session;
  return status === 'completed'
    ? { title: text.completed, body: text.completedDetail(subject.name, session.plannedSeconds) }
    : { title: text.abandoned, body: text.abandonedDetail };
}

export function EndingHeader({ title, body }: EndingMessage): ReactElement {
  useAnnouncement(useIsInForeground() ? `${title}. ${body}` : null);
  return <Message title={title} body={body} />;
}
