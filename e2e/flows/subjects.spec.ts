import { expect, test } from '../support/fixtures';
import { waitForStableLayout } from '../support/waitForStableLayout';

async function dragRow(page, fromIndex, toIndex) {
  await waitForStableLayout(page);
  const { x, y, width, height } = await page.getByTestId(`drag-handle-${toIndex}`).boundingBox();
  await page.getByTestId(`drag-handle-${fromIndex}`).hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.seedData('first-week');
  await app.tapControl('Manage subjects');
});

for (const { fromIndex, toIndex, expectedNames } of [
  { fromIndex: 0, toIndex: 2, expectedNames: ['Biology', 'History', 'Math'] },
  { fromIndex: 2, toIndex: 1, expectedNames: ['Math', 'History', 'Biology'] },
]) {
  test(`dragging row ${fromIndex} to row ${toIndex} reorders the chips on Tower`, async ({
    app,
    page,
  }) => {
    await dragRow(page, fromIndex, toIndex);
    await app.tapControl('Back');

    const chips = app.getControl('Subject', 'radiogroup').getByRole('radio');
    await expect(chips).toHaveText(expectedNames);
  });
}

test('a renamed subject shows in the list on return', async ({ app }) => {
  await app.tapControl(/^Math, /);

  await app.getControl('Name', 'textbox').fill('Algebra');
  await app.tapControl('Save');

  await expect(app.getControl(/^Algebra, /)).toBeVisible();
});
