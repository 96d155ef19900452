import type { Session } from '../session';
import type { Settings } from '../settings';
import type { Subject } from '../subject';

export const EXPORT_FORMAT = 'storey-export';
export const EXPORT_VERSION = 1;

export interface StudyData {
  subjects: Subject[];
  sessions: Session[];
}

function formatTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** Serializes the format that docs/data.md describes. */
export function serializeExportFile(data: StudyData, settings: Settings, nowMs: number): string {
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: formatTimestamp(nowMs),
    settings: {
      installId: settings.installId,
      material: settings.material,
      lastLengthSeconds: settings.lastLengthSeconds,
      lastSubjectId: settings.lastSubjectId,
      appearance: settings.appearance,
      isBreakOfferEnabled: settings.isBreakOfferEnabled,
      isEndSoundEnabled: settings.isEndSoundEnabled,
      isKeepAwakeEnabled: settings.isKeepAwakeEnabled,
    },
    subjects: data.subjects.map((subject) => ({
      ...subject,
      createdAt: formatTimestamp(subject.createdAt),
    })),
    sessions: data.sessions.map((session) => ({
      ...session,
      startedAt: formatTimestamp(session.startedAt),
      endsAt: formatTimestamp(session.endsAt),
      endedAt: formatTimestamp(session.endedAt),
      lastBackgroundedAt: formatTimestamp(session.lastBackgroundedAt),
    })),
  });
}
