import exportV1 from '../../../../tests/fixtures/export-v1.json';
import { serializeExportFile } from '../exportFile';
import { parseExportFile } from '../parseExportFile';

const NOW_MS = Date.parse('2026-09-15T10:00:00Z');
const JSON_TEXT = JSON.stringify(exportV1);

const parseText = (text, nowMs = NOW_MS) => parseExportFile(text, nowMs);
const stringifyWith = (changes) => JSON.stringify({ ...exportV1, ...changes });

/** Changes the second record of a list. In `sessions`, that is the completed one. */
function parseWithRecordChanges(list, changes) {
  const [firstRecord, secondRecord] = exportV1[list];
  return parseText(stringifyWith({ [list]: [firstRecord, { ...secondRecord, ...changes }] }));
}

function mapObjects(transformEntries) {
  return JSON.stringify(exportV1, (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(transformEntries(Object.entries(value)))
      : value,
  );
}

// Every later release must keep reading this fixture. Add a new one for a new format version.
describe('a version 1 export', () => {
  it('yields its subjects', () => {
    expect(parseText(JSON_TEXT).value.subjects).toEqual([
      { ...exportV1.subjects[0], name: 'Math', createdAt: 1_787_212_800_000 },
      { ...exportV1.subjects[1], name: 'Ökonomie', createdAt: 1_787_299_200_000 },
    ]);
  });

  it('yields its sessions', () => {
    expect(parseText(JSON_TEXT).value.sessions).toEqual([
      {
        ...exportV1.sessions[0],
        startedAt: 1_787_302_800_000,
        endsAt: 1_787_304_300_000,
        endedAt: 1_787_303_130_000,
        lastBackgroundedAt: 1_787_303_100_000,
      },
      {
        ...exportV1.sessions[1],
        startedAt: 1_789_056_000_250,
        endsAt: 1_789_058_220_250,
        endedAt: 1_789_058_220_250,
      },
    ]);
  });

  it('is what serializeExportFile writes', () => {
    const { value } = parseText(JSON_TEXT);

    const json = serializeExportFile(value, exportV1.settings, Date.parse(exportV1.exportedAt));

    expect(JSON.parse(json)).toEqual(exportV1);
  });
});

describe('a re-saved file', () => {
  it.each([
    ['a byte order mark', `\uFEFF${JSON_TEXT}`],
    ['CRLF and tabs', `${JSON.stringify(exportV1, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['reordered keys', mapObjects((entries) => entries.toReversed())],
    ['extra keys', mapObjects((entries) => [...entries, ['note', 'extra']])],
    ['null keys dropped', mapObjects((entries) => entries.filter(([, value]) => value !== null))],
    ['escaped characters', JSON_TEXT.replace('Ö', '\\u00d6')],
    ['decomposed characters', JSON_TEXT.normalize('NFD')],
    ['lower-case colours', JSON_TEXT.replace('#5B9BFF', '#5b9bff')],
    ['a time zone offset', JSON_TEXT.replace('20T08:00:00.000Z', '20T10:00:00+02:00')],
  ])('with %s reads like the original', (_name, text) => {
    expect(text).not.toBe(JSON_TEXT);
    expect(parseText(text)).toEqual(parseText(JSON_TEXT));
  });
});

describe('a file is refused', () => {
  const decodeAsUtf8 = (text, encoding) => Buffer.from(text, encoding).toString('utf8');

  it.each([
    ['when empty', ' \n', { kind: 'empty' }],
    ['when it is CSV', 'subject,minutes\nMath,25', { kind: 'not_json' }],
    ['when it is an image', decodeAsUtf8('\x89PNG\r\n\x1A\n\0\0', 'latin1'), { kind: 'not_json' }],
    ['when truncated', JSON_TEXT.slice(0, -1), { kind: 'truncated' }],
    ['when cut inside a character', `${JSON_TEXT.split('Ö')[0]}\uFFFD`, { kind: 'truncated' }],
    ['in Latin-1', decodeAsUtf8(JSON_TEXT, 'latin1'), { kind: 'not_utf8' }],
    ['in UTF-16', decodeAsUtf8(`\uFEFF${JSON_TEXT}`, 'utf16le'), { kind: 'not_utf8' }],
    ['in UTF-16 with no byte order mark', decodeAsUtf8(JSON_TEXT, 'utf16le'), { kind: 'not_utf8' }],
    ['from another app', '{"version":1,"sessions":[]}', { kind: 'other_format' }],
    ['when it is an array', '[]', { kind: 'other_format' }],
    ['when it is null', 'null', { kind: 'other_format' }],
    ['from a newer version', stringifyWith({ version: 2 }), { kind: 'newer_version', version: 2 }],
    ['with no list', stringifyWith({ sessions: null }), { kind: 'missing_list', list: 'sessions' }],
  ])('%s', (_name, text, expectedError) => {
    expect(parseText(text)).toEqual({ isValid: false, error: expectedError });
  });
});

describe('a record is refused', () => {
  it.each([
    ['subjects', 'name', ''],
    ['subjects', 'name', 'a'.repeat(31)],
    ['subjects', 'colorHex', 'blue'],
    ['subjects', 'sortIndex', -1],
    ['subjects', 'archived', 'yes'],
    ['subjects', 'createdAt', '2026-02-30T08:00:00.000Z'],
    ['sessions', 'id', ''],
    ['sessions', 'plannedSeconds', 0],
    ['sessions', 'plannedSeconds', 90],
    ['sessions', 'plannedSeconds', 14_460],
    ['sessions', 'startedAt', '2026-09-10T16:00:00'],
    ['sessions', 'startedAt', '1969-12-31T23:59:59.999Z'],
    ['sessions', 'status', 'paused'],
    ['sessions', 'monthKey', '2026-13'],
    ['sessions', 'material', 'gold'],
  ])('in %s when %s is %j', (list, field, value) => {
    expect(parseWithRecordChanges(list, { [field]: value }).error).toEqual({
      kind: 'invalid_record',
      list,
      index: 1,
      problem: { kind: 'invalid_field', field, value },
    });
  });

  it.each([
    ['subjects', 'duplicate_id', { id: exportV1.subjects[0].id }],
    ['subjects', 'duplicate_name', { name: 'MATH', archived: false }],
    ['sessions', 'duplicate_id', { id: exportV1.sessions[0].id }],
    ['sessions', 'missing_field', { material: undefined }],
    ['sessions', 'unknown_subject', { subjectId: 'unknown' }],
    ['sessions', 'length_mismatch', { plannedSeconds: 1500 }],
    ['sessions', 'status_mismatch', { endedAt: null }],
    ['sessions', 'status_mismatch', { failReason: 'killed' }],
    ['sessions', 'status_mismatch', { status: 'abandoned' }],
    ['sessions', 'month_mismatch', { monthKey: '2025-09' }],
  ])('in %s as %s for %j', (list, kind, changes) => {
    expect(parseWithRecordChanges(list, changes).error).toMatchObject({
      list,
      index: 1,
      problem: { kind },
    });
  });

  it('when it is not an object', () => {
    const { error } = parseText(stringifyWith({ sessions: [7] }));

    expect(error).toMatchObject({ index: 0, problem: { kind: 'not_a_record' } });
  });

  it.each([
    ['2026-09-09T16:37:00.250Z', undefined],
    ['2026-09-09T16:37:00.249Z', { kind: 'future_end' }],
  ])('only if it ends more than a day after %s', (now, expectedProblem) => {
    expect(parseText(JSON_TEXT, Date.parse(now)).error?.problem).toEqual(expectedProblem);
  });
});
