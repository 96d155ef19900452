import { SCENARIOS } from '../scenarios';
import { expect, test } from '../support/fixtures';
import { createMonthData } from '../support/studyData';
import { waitForStableLayout } from '../support/waitForStableLayout';

const CROWDED_TOWER_STATES = [
  'tower_first-subject',
  'tower_300-blocks',
  'tower_12-subjects',
  'tower_gap-left-app',
  'tower_break-offer',
];

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const name of CROWDED_TOWER_STATES) {
    test(`Start is in view above the tab bar in ${name}`, async ({ app, page }) => {
      await SCENARIOS.find((scenario) => scenario.name === name).arrange(app);
      await waitForStableLayout(page);

      await expect(app.getControl('Start')).toBeInViewport({ ratio: 1 });
      const startBox = await app.getControl('Start').boundingBox();
      const tabBarBox = await page.getByRole('tablist').boundingBox();
      expect(startBox.y + startBox.height).toBeLessThanOrEqual(tabBarBox.y);
    });
  }
});

test.describe('a tower of 300 blocks', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.seedData(createMonthData(300));
    await waitForStableLayout(page);
  });

  test('scrolls down from its top under the mouse wheel', async ({ app, page }) => {
    const { x, y, width, height } = await app.getTower().boundingBox();
    const getScrollOffset = () =>
      page.locator('div').evaluateAll((all) => Math.max(...all.map(({ scrollTop }) => scrollTop)));
    expect(await getScrollOffset()).toBe(0);

    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.wheel(0, 600);

    await expect.poll(getScrollOffset).toBe(600);
  });

  test('takes at most 300 SVG elements', async ({ page }) => {
    expect(await page.locator('svg, svg *').count()).toBeLessThanOrEqual(300);
  });
});

test('City mounts no more SVG elements for ten years than for two', async ({ app, page }) => {
  async function countCityElements(datasetName) {
    await app.seedData(datasetName, { isPro: true });
    await app.tapControl('City', 'tab');
    await app.waitForText('October 2026');
    await waitForStableLayout(page);
    const elementCount = await page.locator('svg, svg *').count();
    await app.tapControl('Tower', 'tab');
    return elementCount;
  }

  const twoYearCount = await countCityElements('two-years');

  // The datasets differ in their blocks, so the towers in view differ by a few paths.
  expect(await countCityElements('ten-years')).toBeLessThan(twoYearCount * 1.2);
});
