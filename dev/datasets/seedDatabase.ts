import { updateSettings } from '@/data/settingsRepository';
import { deleteStudyData, insertStudyData } from '@/data/studyDataRepository';
import type { Services } from '@/services/Services';

import { createDataset, DATASET_NAMES, type DatasetName } from './createDataset';

/** Replaces the study data of a migrated database. */
export function seedDatabase(
  { database, clock, createUuid }: Pick<Services, 'database' | 'clock' | 'createUuid'>,
  name: DatasetName,
): void {
  if (!DATASET_NAMES.includes(name)) {
    throw new Error(`Unknown dataset "${name}"; expected one of ${DATASET_NAMES.join(', ')}`);
  }
  const dataset = createDataset(name, clock.getSample().wallMs);
  deleteStudyData(database, createUuid());
  insertStudyData(database, dataset);
  updateSettings(database, { hasStartedSession: dataset.sessions.length > 0 });
}
