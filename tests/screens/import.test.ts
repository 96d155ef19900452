import { screen } from '@testing-library/react-native';

import exportV1 from '../fixtures/export-v1.json';
import { createPickedFile } from '../support/createTestDevice';
import { renderNewDevice } from '../support/renderApp';
import { getTowerSummary } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  pressButton,
  pressButtonTwice,
  waitForPaint,
} from '../support/userActions';

const EXPORT_TEXT = JSON.stringify(exportV1);

const createExportWith = (changes) => createPickedFile(JSON.stringify({ ...exportV1, ...changes }));
const createExportWithSession = (changes) =>
  createExportWith({ sessions: [{ ...exportV1.sessions[1], ...changes }] });

async function renderImport(pickedFile = createPickedFile(EXPORT_TEXT)) {
  const device = await renderNewDevice({ subjects: [] });
  device.files.pickFile.mockResolvedValue(pickedFile);
  await pressButton('New phone? Import your city');
  return device;
}

async function runStep(buttonName) {
  await pressButton(buttonName);
  await waitForPaint();
}

async function renderPreview(pickedFile) {
  const device = await renderImport(pickedFile);
  await runStep('Choose a file');
  return device;
}

describe('choosing a file', () => {
  it('shows a spinner before the file is read', async () => {
    const pickedFile = createPickedFile(EXPORT_TEXT);
    jest.spyOn(pickedFile, 'readText');
    await renderImport(pickedFile);

    await pressButton('Choose a file');

    expect(getButton('Reading the file…')).toBeBusy();
    expect(pickedFile.readText).not.toHaveBeenCalled();
  });

  it('previews the additions and writes nothing', async () => {
    const device = await renderPreview();

    expect(screen.getByText(/^This adds 2 subjects, 1 block and 1 gap\./)).toBeVisible();
    expect(device.getSubjects()).toEqual([]);
  });

  it('opens one picker from a double tap', async () => {
    const device = await renderImport();

    await pressButtonTwice('Choose a file');

    expect(device.files.pickFile).toHaveBeenCalledTimes(1);
  });

  it('stays on the introduction when the picker is cancelled', async () => {
    await renderPreview(null);

    expect(getButton('Choose a file')).toBeEnabled();
  });

  it('keeps the preview when a second picker is cancelled', async () => {
    const device = await renderPreview();
    device.files.pickFile.mockResolvedValue(null);

    await runStep('Choose another file');

    expect(getHeading('Ready to import')).toBeVisible();
  });

  it('reports a picker that fails', async () => {
    const device = await renderImport();
    device.files.pickFile.mockRejectedValue(new Error('no activity'));

    await runStep('Choose a file');

    expect(screen.getByText(/^The file could not be read/)).toBeVisible();
  });
});

it.each([
  [/^The file is empty/, createPickedFile('')],
  [/it is not JSON text/, createPickedFile('date,minutes')],
  [/not UTF-8 text/, createPickedFile(EXPORT_TEXT.replace('Ö', '\uFFFD'))],
  [/cut short or damaged/, createPickedFile(EXPORT_TEXT.slice(0, -40))],
  [/may come from another app/, createPickedFile('{"habits":[]}')],
  [/newer version of Storey \(format 2\)/, createExportWith({ version: 2 })],
  [/has no list of sessions/, createExportWith({ sessions: undefined })],
  [/^Session 1 .* unknown subject/, createExportWith({ subjects: [] })],
  [/^Session 1 .* has no status/, createExportWithSession({ status: undefined })],
  [/impossible plannedSeconds: -5/, createExportWithSession({ plannedSeconds: -5 })],
  [
    /more than a day in the future/,
    createExportWithSession({
      startedAt: '2026-09-20T16:00:00.000Z',
      endsAt: '2026-09-20T16:37:00.000Z',
      endedAt: '2026-09-20T16:37:00.000Z',
    }),
  ],
  [/larger than 50 MB/, { ...createPickedFile(EXPORT_TEXT), sizeBytes: 50_000_001 }],
])('a refused file gets the message %s', async (expected, pickedFile) => {
  await renderPreview(pickedFile);

  expect(getHeading('Nothing was imported')).toBeVisible();
  expect(screen.getByText(expected)).toBeVisible();
});

describe('Import', () => {
  it('shows a spinner before the transaction starts', async () => {
    const device = await renderPreview();
    jest.spyOn(device.database, 'runTransaction');

    await pressButton('Import');

    expect(getButton('Importing…')).toBeBusy();
    expect(device.database.runTransaction).not.toHaveBeenCalled();
  });

  it('reports what one import added after a double tap', async () => {
    await renderPreview();

    await pressButtonTwice('Import');
    await waitForPaint();

    expect(screen.getByText('Added 2 subjects, 1 block and 1 gap.')).toBeVisible();
  });

  it('leads from Settings to a Tower with the imported blocks', async () => {
    const device = await renderNewDevice({ initialUrl: '/settings' });
    device.files.pickFile.mockResolvedValue(createPickedFile(EXPORT_TEXT));
    await pressButton('Import data');
    await runStep('Choose a file');
    await runStep('Import');

    await pressButton('Done');

    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.62 h');
  });

  it('finds nothing new in the same file', async () => {
    await renderPreview();
    await runStep('Import');
    await pressButton('Done');
    await pressButton('Settings');
    await pressButton('Import data');

    await runStep('Choose a file');

    expect(getHeading('Nothing new to import')).toBeVisible();
  });

  it('imports the same file on Try again after a failed write', async () => {
    const device = await renderPreview();
    device.database.failWrites();
    await runStep('Import');
    device.database.restoreWrites();

    await runStep('Try again');

    expect(getHeading('Your city has arrived')).toBeVisible();
  });

  it('reports a write that fails part-way and stores nothing', async () => {
    const device = await renderPreview();
    device.database.failWrites({ ordinal: 2 });

    await runStep('Import');

    expect(screen.getByText(/^The data could not be saved/)).toBeVisible();
    expect(device.getSubjects()).toEqual([]);
  });
});
