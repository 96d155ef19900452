import { expect, test } from '../support/fixtures';

async function deleteAllData(app) {
  await app.openSettingsRow('Delete all data');
  await app.tapControl('Continue');
  await app.tapControl('Delete everything');
  await app.waitForTower();
}

test.beforeEach(({ app }) => app.seedData('five-months'));

test('acceptance 12: Delete all data returns to the first-launch state', async ({ app }) => {
  await deleteAllData(app);

  await expect(app.getText('Add a subject to start.')).toBeVisible();
  await expect(app.getTower()).toHaveAccessibleName('October tower: 0 blocks, 0 gaps, 0 h');
});

test('deleted data stays deleted after a reload', async ({ app, page }) => {
  await deleteAllData(app);

  await page.reload();

  await expect(app.getText('Add a subject to start.')).toBeVisible();
});

test('export, delete all and import restore every subject and session', async ({ app }) => {
  const expectedSubjects = await app.querySubjects();
  const expectedSessions = await app.querySessions();
  await app.tapControl('Settings', 'tab');
  const exportPath = await app.downloadFile('Export data');
  await deleteAllData(app);

  await app.tapControl('New phone? Import your city');
  await app.chooseFile(exportPath);
  await app.tapControl('Import');
  await app.tapControl('Done');
  await app.waitForTower();

  expect(await app.querySubjects()).toEqual(expectedSubjects);
  expect(await app.querySessions()).toEqual(expectedSessions);
});

test('Try again opens a database that failed to open, with its data', async ({ app }) => {
  const expectedSummary = await app.getTower().getAttribute('aria-label');
  await app.runControl('setFault', 'database-read');
  await app.runControl('restartApp');
  await app.waitForText('Storey could not open your data');

  await app.runControl('setFault', 'none');
  await app.tapControl('Try again');

  await expect(app.getTower()).toHaveAccessibleName(expectedSummary);
});

test('a database from a newer version is refused at launch', async ({ app, page }) => {
  await app.runControl('executeSql', 'PRAGMA user_version = 999');

  await page.reload();

  await expect(app.getText('Storey needs an update')).toBeVisible();
});
