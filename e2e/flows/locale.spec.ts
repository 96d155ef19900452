import { expect, test } from '../support/fixtures';
import { createMonthData } from '../support/studyData';

/** The data is one 25-minute block, on Thursday 1 October at 09:00. */
const LOCALES = [
  {
    locale: 'de-DE',
    month: 'Oktober',
    hours: '0,42 h',
    day: 'Donnerstag, 1. Oktober',
    session: /^25 min · 0?9:00$/,
    firstWeek: '1–4',
    typedMinutes: '37',
  },
  {
    locale: 'ar-EG',
    month: 'أكتوبر',
    hours: '٠٫٤٢ h',
    day: 'الخميس، ١ أكتوبر',
    session: /^٢٥ min · ٩:٠٠\sص$/,
    firstWeek: '١–٤',
    typedMinutes: '٣٧',
  },
];

for (const { locale, typedMinutes, ...expected } of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ app }) => app.seedData(createMonthData(1), { isPro: true }));

    test('Tower formats the month and the hours', async ({ app }) => {
      await expect(app.getControl(expected.month, 'heading')).toBeVisible();
      await expect(app.getText(expected.hours)).toBeVisible();
    });

    // In a browser, expo-localization reports no first weekday, so weeks start on Monday.
    test('City formats the days of a week', async ({ app, page }) => {
      await app.tapControl('City', 'tab');

      const firstWeek = page.getByRole('img', { name: /^Days / }).first();
      await expect(firstWeek).toHaveText(expected.firstWeek);
    });

    test('the calendar formats the day and the start time', async ({ app }) => {
      await app.tapControl('City', 'tab');
      await app.tapControl('Calendar');

      await expect(app.getControl(expected.day, 'heading')).toBeVisible();
      await expect(app.getText(expected.session)).toBeVisible();
    });

    test('a custom length can be typed in the digits of the locale', async ({ app }) => {
      await app.tapControl('Custom', 'radio');
      await app.getControl('Minutes', 'textbox').fill(typedMinutes);
      await app.tapControl('Set length');
      await app.startSession();

      expect((await app.querySessions()).at(-1)).toMatchObject({ planned_seconds: 2220 });
    });
  });
}
