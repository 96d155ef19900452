import * as v from 'valibot';

import { EXPORT_FORMAT, EXPORT_VERSION, type StudyData } from './exportFile';
import type { ImportError, RecordList, RecordProblem } from './importError';
import { createSessionChecker, createSubjectChecker, type RecordChecker } from './recordProblems';
import { sessionSchema, subjectSchema } from './recordSchemas';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; error: ImportError };

const headerSchema = v.looseObject({
  format: v.literal(EXPORT_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const REPLACEMENT_CHARACTER = '\uFFFD';

function getSyntaxError(json: string): ImportError {
  // Decoded as UTF-8, a UTF-16 file has a NUL next to each ASCII character.
  if (json.includes(Array.from(EXPORT_FORMAT).join('\0'))) return { kind: 'not_utf8' };
  return { kind: json.startsWith('{') ? 'truncated' : 'not_json' };
}

function parseJson(text: string): ParseResult<unknown> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { isValid: false, error: { kind: 'empty' } };
  try {
    return { isValid: true, value: JSON.parse(json) };
  } catch {
    return { isValid: false, error: getSyntaxError(json) };
  }
}

function getSchemaProblem(issue: v.BaseIssue<unknown>): RecordProblem {
  const pathItem = issue.path?.[0];
  if (!pathItem) return { kind: 'not_a_record' };
  const field = String(pathItem.key);
  return pathItem.value === undefined
    ? { kind: 'missing_field', field }
    : { kind: 'invalid_field', field, value: pathItem.value };
}

function parseRecords<Item extends { id: string }>(
  list: RecordList,
  input: unknown,
  schema: v.GenericSchema<unknown, Item>,
  checkRecord: RecordChecker<Item>,
): ParseResult<Item[]> {
  if (!Array.isArray(input)) return { isValid: false, error: { kind: 'missing_list', list } };

  const recordsById = new Map<string, Item>();
  const rejectRecord = (problem: RecordProblem): ParseResult<never> => ({
    isValid: false,
    error: { kind: 'invalid_record', list, index: recordsById.size, problem },
  });

  for (const element of input) {
    const result = v.safeParse(schema, element, { abortEarly: true });
    if (!result.success) return rejectRecord(getSchemaProblem(result.issues[0]));
    if (recordsById.has(result.output.id)) return rejectRecord({ kind: 'duplicate_id' });
    const problem = checkRecord(result.output);
    if (problem) return rejectRecord(problem);
    recordsById.set(result.output.id, result.output);
  }
  return { isValid: true, value: [...recordsById.values()] };
}

/** Reads the subjects and sessions of an export. Its settings and any extra keys are ignored. */
export function parseExportFile(text: string, nowMs: number): ParseResult<StudyData> {
  const json = parseJson(text);
  if (!json.isValid) return json;

  const header = v.safeParse(headerSchema, json.value);
  if (!header.success) return { isValid: false, error: { kind: 'other_format' } };
  const file = header.output;
  if (file.version > EXPORT_VERSION) {
    return { isValid: false, error: { kind: 'newer_version', version: file.version } };
  }
  // The decoder has replaced bytes that are not UTF-8, so names would arrive damaged.
  if (text.includes(REPLACEMENT_CHARACTER)) return { isValid: false, error: { kind: 'not_utf8' } };

  const subjects = parseRecords('subjects', file.subjects, subjectSchema, createSubjectChecker());
  if (!subjects.isValid) return subjects;
  const checkSession = createSessionChecker(subjects.value, nowMs);
  const sessions = parseRecords('sessions', file.sessions, sessionSchema, checkSession);
  if (!sessions.isValid) return sessions;

  return { isValid: true, value: { subjects: subjects.value, sessions: sessions.value } };
}
