import { updateSettings } from '@/data/settingsRepository';
import { deleteStudyData, insertStudyData } from '@/data/studyDataRepository';
import type { StudyData } from '@/domain/transfer/exportFile';
import type { Services } from '@/services/Services';

import { createDataset, DATASET_NAMES, type DatasetName } from './createDataset';

export function replaceStudyData(
  { database, createUuid }: Pick<Services, 'database' | 'createUuid'>,
  data: StudyData,
): void {
  deleteStudyData(database, createUuid());
  insertStudyData(database, data);
  updateSettings(database, { hasStartedSession: data.sessions.length > 0 });
}

/** Replaces the study data of a migrated database with a named dataset. */
export function seedDatabase(
  services: Pick<Services, 'database' | 'clock' | 'createUuid'>,
  name: DatasetName,
): void {
  if (!DATASET_NAMES.includes(name)) {
    throw new Error(`Unknown dataset "${name}"; expected one of ${DATASET_NAMES.join(', ')}`);
  }
  replaceStudyData(services, createDataset(name, services.clock.getSample().wallMs));
}
