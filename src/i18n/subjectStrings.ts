import { FREE_SUBJECT_LIMIT, type SubjectColorName } from '@/domain/subject';
import { MAX_NAME_LENGTH, type SubjectNameError } from '@/domain/subjectName';

import { formatHours, formatNumber } from './format';

export const subjectStrings = {
  title: 'Subjects',
  add: 'Add a subject',
  emptyTitle: 'No active subjects',
  emptyBody: 'Each subject has its own colour in your towers.',
  spokenRow: (name: string, seconds: number): string => `${name}, ${formatHours(seconds)}`,
  freeCount: (count: number): string =>
    count > FREE_SUBJECT_LIMIT
      ? `The first ${formatNumber(FREE_SUBJECT_LIMIT)} subjects are free. The others keep their blocks, and come back with Pro.`
      : `${formatNumber(count)} of ${formatNumber(FREE_SUBJECT_LIMIT)} free subjects. Pro has no limit.`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  archived: 'Archived',
  unarchive: 'Unarchive',
  spokenUnarchive: (name: string): string => `Unarchive ${name}`,
  unarchiveDuplicate: (name: string): string =>
    `You already have a subject called “${name}”. Rename one of them first.`,
  newTitle: 'New subject',
  editTitle: 'Edit subject',
  name: 'Name',
  namePlaceholder: 'Math, History, Spanish…',
  nameLength: (length: number): string =>
    `${formatNumber(length)}/${formatNumber(MAX_NAME_LENGTH)}`,
  nameErrors: {
    empty: 'Give the subject a name.',
    too_long: `Use ${formatNumber(MAX_NAME_LENGTH)} characters or fewer.`,
    duplicate: 'You already have a subject with this name.',
  } satisfies Record<SubjectNameError, string>,
  color: 'Colour',
  colorNames: {
    blue: 'Blue',
    sky: 'Sky',
    teal: 'Teal',
    green: 'Green',
    lime: 'Lime',
    yellow: 'Yellow',
    orange: 'Orange',
    coral: 'Coral',
    pink: 'Pink',
    magenta: 'Magenta',
    violet: 'Violet',
    sand: 'Sand',
  } satisfies Record<SubjectColorName, string>,
  save: 'Save',
  archive: 'Archive',
  archiveNote: 'A subject with sessions can be archived, but not deleted. Its blocks stay.',
  saveFirstNote: 'Save your changes before archiving.',
  delete: 'Delete',
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteBody: 'It has no sessions, so your towers stay as they are.',
  deleteConfirm: 'Delete subject',
  discardTitle: 'Discard your changes?',
  discardBody: 'They have not been saved.',
  discardConfirm: 'Discard',
  keepEditing: 'Keep editing',
};
