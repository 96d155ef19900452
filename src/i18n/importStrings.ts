import {
  MAX_IMPORT_MEGABYTES,
  type ImportError,
  type RecordProblem,
} from '@/domain/transfer/importError';
import type { DataSummary } from '@/domain/transfer/summarizeData';

import { formatCount, formatNumber } from './format';

const MAX_QUOTED_LENGTH = 40;

function quoteValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeProblem(problem: RecordProblem): string {
  switch (problem.kind) {
    case 'missing_field':
      return `has no ${problem.field}`;
    case 'invalid_field':
      return `has an impossible ${problem.field}: ${quoteValue(problem.value)}`;
    case 'not_a_record':
      return 'is not a record';
    case 'duplicate_id':
      return 'has the same id as an earlier one';
    case 'duplicate_name':
      return `repeats the name “${problem.name}”`;
    case 'unknown_subject':
      return 'belongs to an unknown subject, which is not in the file';
    case 'length_mismatch':
      return 'has a start and an end that do not match its length';
    case 'status_mismatch':
      return 'has a status that does not match how it ended';
    case 'month_mismatch':
      return 'is filed under a month far from its start';
    case 'future_end':
      return 'ends more than a day in the future. Check the date on both phones';
  }
}

function describeError(error: ImportError): string {
  switch (error.kind) {
    case 'too_large':
      return `The file is larger than ${formatNumber(MAX_IMPORT_MEGABYTES)} MB, the most that Storey imports.`;
    case 'unreadable':
      return 'The file could not be read. Save it to this phone and choose it again.';
    case 'empty':
      return 'The file is empty. Export it again on your other phone.';
    case 'not_json':
      return 'The file is not a Storey export: it is not JSON text.';
    case 'not_utf8':
      return 'The file is not UTF-8 text. Export it again, or save it as UTF-8.';
    case 'truncated':
      return 'The file is cut short or damaged. Export it again on your other phone.';
    case 'other_format':
      return 'The file is JSON, but not a Storey export. It may come from another app.';
    case 'newer_version':
      return `The file comes from a newer version of Storey (format ${error.version}). Update Storey, then try again.`;
    case 'missing_list':
      return `The file has no list of ${error.list}. Export it again on your other phone.`;
    case 'invalid_record':
      return `${error.list === 'subjects' ? 'Subject' : 'Session'} ${formatNumber(error.index + 1)} in the file ${describeProblem(error.problem)}.`;
  }
}

function listAdditions({ subjectCount, blockCount, gapCount }: DataSummary): string {
  return `${formatCount(subjectCount, 'subject')}, ${formatCount(blockCount, 'block')} and ${formatCount(gapCount, 'gap')}`;
}

export const importStrings = {
  title: 'Import',
  introTitle: 'Bring your city with you',
  introBody:
    'On your other phone, open Settings and tap Export data. Then choose that file here. Nothing on this phone is replaced.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file…',
  previewTitle: 'Ready to import',
  previewBody: (additions: DataSummary): string =>
    `This adds ${listAdditions(additions)}. Nothing on this phone is replaced.`,
  nothingNewTitle: 'Nothing new to import',
  nothingNewBody: 'Everything in this file is already on this phone.',
  contents: 'In this file',
  subjects: 'Subjects',
  blocks: 'Blocks',
  months: 'Months',
  confirm: 'Import',
  importing: 'Importing…',
  doneTitle: 'Your city has arrived',
  doneBody: (additions: DataSummary): string => `Added ${listAdditions(additions)}.`,
  writeFailed: 'The data could not be saved. Check that your phone has free space, then try again.',
  errorTitle: 'Nothing was imported',
  describeError,
};
