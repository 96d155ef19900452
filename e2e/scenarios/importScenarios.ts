import { createCityData, createExportText } from '../support/studyData';
import type { Scenario } from './Scenario';

const FILE_DATA = createCityData([22, 41, 38]);
const FILE_TEXT = createExportText(FILE_DATA);

/** The state's name, the text of the file and the expected message. */
const INVALID_FILES = [
  ['truncated', FILE_TEXT.slice(0, 500), /^The file is cut short/],
  ['other-app', '{"notes":[]}', /not a Storey export/],
  ['newer-version', createExportText(FILE_DATA, { version: 2 }), /newer version of Storey/],
  ['unknown-subject', createExportText({ ...FILE_DATA, subjects: [] }), /unknown subject/],
] as const;

async function openImport(app) {
  await app.openSettingsRow('Import data');
  await app.waitForText('Bring your city with you');
}

async function chooseFile(app, text, expectedMessage) {
  await openImport(app);
  await app.chooseJsonFile(text);
  await app.waitForText(expectedMessage);
}

const previewFile = (app) => chooseFile(app, FILE_TEXT, 'Ready to import');

export const importScenarios: Scenario[] = [
  { name: 'import_intro', arrange: openImport },
  {
    name: 'import_reading',
    isPaused: true,
    async arrange(app) {
      await openImport(app);
      await app.pauseClock();
      await app.chooseJsonFile(FILE_TEXT);
      await app.waitForText('Reading the file…');
    },
  },
  { name: 'import_preview', isMain: true, arrange: previewFile },
  {
    name: 'import_nothing-new',
    async arrange(app) {
      await app.seedData(FILE_DATA);
      await chooseFile(app, FILE_TEXT, 'Nothing new to import');
    },
  },
  {
    name: 'import_importing',
    isPaused: true,
    async arrange(app) {
      await previewFile(app);
      await app.pauseClock();
      await app.tapControl('Import');
      await app.waitForText('Importing…');
    },
  },
  {
    name: 'import_done',
    async arrange(app) {
      await previewFile(app);
      await app.tapControl('Import');
      await app.waitForText('Your city has arrived');
    },
  },
  {
    name: 'import_write-failed',
    async arrange(app) {
      await previewFile(app);
      await app.runControl('setFault', 'database-write');
      await app.tapControl('Import');
      await app.waitForText(/^The data could not be saved/);
    },
  },
  ...INVALID_FILES.map(([state, text, expectedMessage]) => ({
    name: `import_${state}`,
    arrange: (app) => chooseFile(app, text, expectedMessage),
  })),
];
