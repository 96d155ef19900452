import path from 'node:path';

import { SCENARIOS, THEMES } from '../scenarios';
import { test } from '../support/fixtures';
import { waitForStableLayout } from '../support/waitForStableLayout';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAIN_SCENARIOS = SCENARIOS.filter((scenario) => scenario.isMain);

/** `options` are Playwright's. Each variant has its own directory. */
const VARIANTS = [
  { name: 'standard', scenarios: SCENARIOS },
  { name: 'small', options: { viewport: { width: 320, height: 568 } } },
  { name: 'large', options: { viewport: { width: 430, height: 932 } } },
  { name: 'text-200', fontScale: 2 },
  { name: 'long-names', options: { hasLongNames: true } },
  { name: 'de-DE', options: { locale: 'de-DE' } },
  { name: 'ar-EG', options: { locale: 'ar-EG' } },
];

for (const { name, scenarios = MAIN_SCENARIOS, options = {}, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);

    for (const scenario of scenarios) {
      test(scenario.name, async ({ app, page, viewport }) => {
        await scenario.arrange(app);
        await waitForStableLayout(page);
        if (fontScale) await page.evaluate(scaleText, fontScale);

        for (const theme of THEMES) {
          await page.emulateMedia({ colorScheme: theme });
          await waitForStableLayout(page);
          const fileName = `${scenario.name}_${theme}_${viewport.width}x${viewport.height}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) });
        }
      });
    }
  });
}
