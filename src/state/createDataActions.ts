import { lightFormat } from 'date-fns/lightFormat';

import { selectSessionIds } from '@/data/sessionRepository';
import {
  deleteStudyData,
  insertStudyData,
  selectStudyData,
  truncateWriteAheadLog,
} from '@/data/studyDataRepository';
import { selectSubjects } from '@/data/subjectRepository';
import type { Preferences } from '@/domain/settings';
import { serializeExportFile, type StudyData } from '@/domain/transfer/exportFile';
import { MAX_IMPORT_BYTES } from '@/domain/transfer/importError';
import { parseExportFile, type ParseResult } from '@/domain/transfer/parseExportFile';
import { planImport } from '@/domain/transfer/planImport';
import { summarizeData, type DataSummary } from '@/domain/transfer/summarizeData';
import type { PickedFile } from '@/services/Services';

import { ignoreRejection, tryOperation } from './bestEffort';
import { publishDataChange, saveSettings } from './dataWrites';
import type { ActionContext } from './stores';

export interface ImportPreview {
  file: StudyData;
  contents: DataSummary;
  /** The part of `contents` that is not on this phone yet. */
  additions: DataSummary;
}

/** Each action throws or rejects if its write fails. */
export interface DataActions {
  savePreferences: (changes: Partial<Preferences>) => void;
  exportData: () => Promise<void>;
  previewImport: (pickedFile: PickedFile) => Promise<ParseResult<ImportPreview>>;
  /** Merges the file in one transaction and returns what was added. */
  importData: (file: StudyData) => DataSummary;
  deleteAllData: () => void;
}

export function createDataActions(context: ActionContext): DataActions {
  const { database, clock, createUuid, files, notifications } = context.services;
  const { stores } = context;

  function getAdditions(file: StudyData): StudyData {
    const stored = { subjects: selectSubjects(database), sessionIds: selectSessionIds(database) };
    return planImport(file, stored);
  }

  async function exportData(): Promise<void> {
    const nowMs = clock.getSample().wallMs;
    const { settings } = stores.data.getState();
    const json = serializeExportFile(selectStudyData(database), settings, nowMs);
    await files.shareJson(`storey-${lightFormat(nowMs, 'yyyy-MM-dd')}.json`, json);
  }

  async function previewImport(pickedFile: PickedFile): Promise<ParseResult<ImportPreview>> {
    if (pickedFile.sizeBytes > MAX_IMPORT_BYTES) {
      return { isValid: false, error: { kind: 'too_large' } };
    }
    const text = await pickedFile.readText().catch(() => null);
    if (text === null) return { isValid: false, error: { kind: 'unreadable' } };
    const result = parseExportFile(text, clock.getSample().wallMs);
    if (!result.isValid) return result;
    const file = result.value;
    const additions = summarizeData(getAdditions(file));
    return { isValid: true, value: { file, contents: summarizeData(file), additions } };
  }

  function importData(file: StudyData): DataSummary {
    const additions = getAdditions(file);
    insertStudyData(database, additions);
    publishDataChange(context);
    return summarizeData(additions);
  }

  function deleteAllData(): void {
    deleteStudyData(database, createUuid());
    stores.session.setState({ phase: { kind: 'idle' }, lastEnded: null });
    publishDataChange(context);
    // The rows are gone, so a failure of the clean-up must not be reported as a failed deletion.
    tryOperation(() => truncateWriteAheadLog(database));
    ignoreRejection(notifications.cancel('session-end'));
    ignoreRejection(notifications.cancel('break-end'));
    ignoreRejection(files.deleteExportedFiles());
  }

  return {
    savePreferences: (changes) => saveSettings(context, changes),
    exportData,
    previewImport,
    importData,
    deleteAllData,
  };
}
