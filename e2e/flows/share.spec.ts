import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { expect, test } from '../support/fixtures';
import { getPosterDifference } from '../support/images';
import { waitForStableLayout } from '../support/waitForStableLayout';

/** Of 255. Text rendering differs by about 20 between sizes, and a changed digit by about 200. */
const MAX_POSTER_DIFFERENCE = 40;

const PLANS = [
  { plan: 'free', isPro: false, expectedSize: { width: 1080, height: 1920 } },
  { plan: 'Pro', isPro: true, expectedSize: { width: 2160, height: 3840 } },
];

test.use({ deviceScaleFactor: 3 });

async function openShare(app, isPro) {
  await app.seedData('five-months', { isPro });
  await app.tapControl('Share');
  await app.tapControl('All months', 'radio');
}

async function capturePreview(page) {
  await waitForStableLayout(page);
  const frame = page
    .getByRole('img', { name: /^Preview: / })
    .getByText('STOREY')
    .locator('..');
  // The rounded corners belong to the screen around the frame, not to the poster.
  return frame.screenshot({ style: '[role="img"] > div { border-radius: 0 !important }' });
}

const exportImage = async (app) => readFile(await app.downloadFile('Export'));

for (const { plan, isPro, expectedSize } of PLANS) {
  const { width, height } = expectedSize;

  test(`acceptance 10: the ${plan} export is a ${width} × ${height} PNG`, async ({ app }) => {
    await openShare(app, isPro);

    const image = PNG.sync.read(await exportImage(app));

    expect({ width: image.width, height: image.height }).toEqual(expectedSize);
  });

  test(`acceptance 10: the ${plan} export matches the preview`, async ({ app, page }) => {
    await openShare(app, isPro);

    const difference = getPosterDifference(await capturePreview(page), await exportImage(app));

    expect(difference).toBeLessThan(MAX_POSTER_DIFFERENCE);
  });
}

test('the comparison rejects the export of a poster with one more block', async ({ app, page }) => {
  await openShare(app, false);
  const preview = await capturePreview(page);
  await app.tapControl('Close');
  await app.completeSession(25);
  await app.tapControl('Share');
  await app.tapControl('All months', 'radio');

  const difference = getPosterDifference(preview, await exportImage(app));

  expect(difference).toBeGreaterThan(MAX_POSTER_DIFFERENCE);
});
