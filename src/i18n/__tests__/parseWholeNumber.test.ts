import { parseWholeNumber } from '../parseWholeNumber';

it.each(['190', ' 190 ', '0190', '١٩٠', '۱۹۰', '१९०', '১৯০', '１９０'])(
  'reads "%s" as 190',
  (text) => {
    expect(parseWholeNumber(text)).toBe(190);
  },
);

it.each(['', ' ', '-5', '2.5', '2,5', '1e2', '0x10', '3 7', '37 min'])('refuses "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNaN();
});
