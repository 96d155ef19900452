import { AxeBuilder } from '@axe-core/playwright';

import { SCENARIOS, THEMES } from '../scenarios';
import { expect, test } from '../support/fixtures';
import { waitForStableLayout } from '../support/waitForStableLayout';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'textbox'];
const MIN_TARGET_SIZE = 44;

async function listViolations(page) {
  // The page has no frames, so legacy mode gives the same results without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/** With `name`, only the controls whose accessible name matches it. */
function getControls(page, name?) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((all, controls) =>
    all.or(controls),
  );
}

function describeControls(elements) {
  return elements.map((element) => ({
    label: element.ariaLabel ?? element.textContent,
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
}

// One test holds the three audits of a state, because reaching the state takes most of its time.
for (const scenario of SCENARIOS.filter(({ isPaused }) => !isPaused)) {
  test(`${scenario.name} is accessible`, async ({ app, page }) => {
    await scenario.arrange(app);

    for (const theme of THEMES) {
      await test.step(`axe finds no violation in the ${theme} theme`, async () => {
        await page.emulateMedia({ colorScheme: theme });
        await waitForStableLayout(page);
        expect.soft(await listViolations(page)).toEqual([]);
      });
    }

    await test.step('every control has a name', async () => {
      const allControls = getControls(page);
      // An icon is a character of the private use area, which is not a name.
      const namedControls = getControls(page, /[\p{L}\p{N}]/u);
      await expect(allControls).not.toHaveCount(0);
      await expect
        .poll(async () => (await allControls.count()) - (await namedControls.count()))
        .toBe(0);
    });

    await test.step('every control has a 44 pt target on the smallest phone', async () => {
      await page.setViewportSize({ width: 320, height: 568 });
      await waitForStableLayout(page);
      const controls = await getControls(page).evaluateAll(describeControls);
      const isTooSmall = ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE;
      expect(controls.filter(isTooSmall)).toEqual([]);
    });
  });
}
