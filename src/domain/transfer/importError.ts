export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;

export type RecordProblem =
  | { kind: 'missing_field'; field: string }
  | { kind: 'invalid_field'; field: string; value: unknown }
  | { kind: 'not_a_record' }
  | { kind: 'duplicate_id' }
  | { kind: 'duplicate_name'; name: string }
  | { kind: 'unknown_subject' }
  | { kind: 'length_mismatch' }
  | { kind: 'status_mismatch' }
  | { kind: 'month_mismatch' }
  | { kind: 'future_end' };

export type RecordList = 'subjects' | 'sessions';

export type ImportError =
  | { kind: 'too_large' }
  | { kind: 'unreadable' }
  | { kind: 'empty' }
  | { kind: 'not_json' }
  | { kind: 'not_utf8' }
  /** Starts as a JSON object but does not parse: cut off or otherwise damaged. */
  | { kind: 'truncated' }
  | { kind: 'other_format' }
  | { kind: 'newer_version'; version: number }
  | { kind: 'missing_list'; list: RecordList }
  | { kind: 'invalid_record'; list: RecordList; index: number; problem: RecordProblem };
