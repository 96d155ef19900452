import * as fc from 'fast-check';

import { createDataset } from '../../../dev/datasets/createDataset';
import exportV1 from '../../../tests/fixtures/export-v1.json';
import { createPickedFile } from '../../../tests/support/createTestDevice';
import {
  getOutcomes,
  launchNewDevice,
  launchRunningSession,
} from '../../../tests/support/launchApp';
import { buildSession, buildSubjects, NOW_MS } from '../../../tests/support/records';
import { setTimeZone } from '../../../tests/support/setTimeZone';
import { MATERIALS } from '../../domain/material';
import { FAIL_REASONS } from '../../domain/session';
import { SUBJECT_COLORS } from '../../domain/subject';
import { insertSessions } from '../../data/sessionRepository';

const JSON_TEXT = JSON.stringify(exportV1);

async function exportJson(device, app) {
  await app.exportData();
  return device.files.shareJson.mock.lastCall[1];
}

async function importJson(app, json) {
  const result = await app.previewImport(createPickedFile(json));
  expect(result.error).toBeUndefined();
  return app.importData(result.value.file);
}

const getStudyData = (device) => ({
  subjects: device.getSubjects(),
  sessions: device.getSessions(),
});

describe('exportData', () => {
  it('shares a file named after the local date', async () => {
    const { device, app } = await launchNewDevice();

    await app.exportData();

    expect(device.files.shareJson.mock.lastCall[0]).toBe('storey-2026-09-15.json');
  });

  it('includes months beyond the free window', async () => {
    const sessions = [buildSession({ startedAt: new Date(2025, 0, 15).getTime() })];
    const { device, app } = await launchNewDevice({ sessions });

    const json = await exportJson(device, app);

    expect(JSON.parse(json).sessions).toMatchObject([{ monthKey: '2025-01' }]);
  });
});

describe('previewImport', () => {
  it('summarizes the contents and the additions without writing', async () => {
    const { device, app } = await launchNewDevice();
    device.database.failWrites();

    const { value } = await app.previewImport(createPickedFile(JSON_TEXT));

    expect(value.contents).toEqual({ subjectCount: 2, blockCount: 1, gapCount: 1, monthCount: 2 });
    expect(value.additions).toEqual({ subjectCount: 1, blockCount: 1, gapCount: 1, monthCount: 2 });
  });

  it.each([
    [50_000_000, undefined],
    [50_000_001, { kind: 'too_large' }],
  ])('judges a file of %i bytes', async (sizeBytes, expectedError) => {
    const { app } = await launchNewDevice();

    const result = await app.previewImport({ ...createPickedFile(JSON_TEXT), sizeBytes });

    expect(result.error).toEqual(expectedError);
  });

  it('reports a file that cannot be read', async () => {
    const { app } = await launchNewDevice();
    const readText = () => Promise.reject(new Error('Permission denied'));

    const result = await app.previewImport({ sizeBytes: 100, readText });

    expect(result.error).toEqual({ kind: 'unreadable' });
  });
});

describe('importData', () => {
  it('changes nothing the second time', async () => {
    const { device, app } = await launchNewDevice();
    await importJson(app, JSON_TEXT);
    const expected = getStudyData(device);

    await importJson(app, JSON_TEXT);

    expect(getStudyData(device)).toEqual(expected);
  });

  it('keeps the stored version of a session that differs in the file', async () => {
    const storedSession = buildSession({ id: exportV1.sessions[1].id, status: 'abandoned' });
    const { device, app } = await launchNewDevice({ sessions: [storedSession] });

    await importJson(app, JSON_TEXT);

    expect(device.getSessions()).toContainEqual(storedSession);
  });

  it('changes no setting and grants no Pro', async () => {
    const { app } = await launchNewDevice();
    const expectedSettings = app.getSettings();
    const entitlement = { isPro: true, plan: 'yearly', expiresAt: '2099-01-01T00:00:00.000Z' };

    await importJson(app, JSON.stringify({ ...exportV1, entitlement }));

    expect(app.getSettings()).toEqual(expectedSettings);
    expect(app.stores.pro.getState().entitlement.isPro).toBe(false);
  });

  it('does not start a session that was running at the export', async () => {
    const source = await launchRunningSession(60);
    const json = await exportJson(source.device, source.app);
    const { device, app } = await launchNewDevice();

    await importJson(app, json);

    expect(getOutcomes(device)).toEqual([]);
  });

  it('adds a subject past the free cap as read-only', async () => {
    const { device, app } = await launchNewDevice({ subjects: buildSubjects('A', 'B', 'C') });

    await importJson(app, JSON_TEXT);

    const importedSubject = device.getSubjects()[3];
    expect(importedSubject.name).toBe('Math');
    expect(app.editSubject(importedSubject, importedSubject)).toBe('needs_pro');
  });

  it('keeps a monthKey from another time zone', async () => {
    setTimeZone('Asia/Tokyo');
    const sessions = [buildSession({ startedAt: Date.parse('2026-09-01T00:10:00+09:00') })];
    const source = await launchNewDevice({ sessions });
    const json = await exportJson(source.device, source.app);
    setTimeZone('Pacific/Honolulu');
    const { device, app } = await launchNewDevice();

    await importJson(app, json);

    expect(device.getSessions()).toMatchObject([{ monthKey: '2026-09' }]);
  });

  it.each([1, 2, 3])('leaves the database as it was when write %i fails', async (ordinal) => {
    const { device, app } = await launchNewDevice({ sessions: [buildSession()] });
    const expected = getStudyData(device);
    device.database.failWrites({ ordinal });

    await expect(importJson(app, JSON_TEXT)).rejects.toThrow('disk is full');

    expect(getStudyData(device)).toEqual(expected);
  });
});

describe('export, delete all and import', () => {
  async function expectRoundTrip(device, app) {
    const expected = getStudyData(device);
    const json = await exportJson(device, app);
    app.deleteAllData();

    await importJson(app, json);

    expect(getStudyData(device)).toEqual(expected);
  }

  const draftArbitrary = fc.record({
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 30, size: 'max' }),
    colorHex: fc.constantFrom(...Object.values(SUBJECT_COLORS)),
    isArchived: fc.boolean(),
  });
  const sessionArbitrary = fc.record({
    subjectIndex: fc.nat(),
    startedAt: fc.integer({ min: Date.parse('2020-01-01T00:00Z'), max: NOW_MS }),
    plannedSeconds: fc.integer({ min: 1, max: 240 }).map((minutes) => minutes * 60),
    failReason: fc.constantFrom(null, ...FAIL_REASONS),
    material: fc.constantFrom(...MATERIALS),
  });

  async function launchWithRandomData(drafts, sessionDrafts) {
    const { device, app } = await launchNewDevice({ isPro: true });
    for (const { isArchived, ...draft } of drafts) {
      const isSaved = app.addSubject(draft) === 'saved';
      if (isSaved && isArchived) app.archiveSubject(device.getSubjects().at(-1));
    }
    app.moveSubject(0, 1);
    const subjects = device.getSubjects();
    const sessions = sessionDrafts.map(({ subjectIndex, ...fields }, index) =>
      buildSession({
        ...fields,
        id: `session-${index}`,
        subjectId: subjects[subjectIndex % subjects.length].id,
        status: fields.failReason ? 'abandoned' : 'completed',
      }),
    );
    insertSessions(device.database, sessions);
    return { device, app };
  }

  it('restores random subjects and sessions', () =>
    fc.assert(
      fc.asyncProperty(fc.array(draftArbitrary), fc.array(sessionArbitrary), async (...drafts) => {
        const { device, app } = await launchWithRandomData(...drafts);
        await expectRoundTrip(device, app);
      }),
      { seed: 20260915, numRuns: 100 },
    ));

  it('restores the 36,000 sessions of the ten-year dataset', async () => {
    const { device, app } = await launchNewDevice(createDataset('ten-years', NOW_MS));

    await expectRoundTrip(device, app);

    expect(device.database.query('SELECT count(*) AS count FROM sessions')).toEqual([
      { count: 36_000 },
    ]);
  });
});
