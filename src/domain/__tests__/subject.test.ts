import { buildSubject, buildSubjects } from '../../../tests/support/records';
import { getFirstUnusedColor, getSelectedSubject, SUBJECT_COLORS } from '../subject';
import { normalizeSubjectName, validateSubjectName } from '../subjectName';

describe('normalizeSubjectName', () => {
  it.each([
    ['surrounding space', '  Math ', 'Math'],
    ['a combining mark', 'O\u0308konomie', 'Ökonomie'],
    ['a line break', 'Art\r\nHistory', 'Art History'],
    ['a NUL', 'Art\0History', 'Art History'],
    ['a lone surrogate', 'Art\uD83D', 'Art'],
    ['a replacement character', 'Art\uFFFD', 'Art'],
    ['an emoji sequence', '👩‍🔬 Lab', '👩‍🔬 Lab'],
  ])('handles %s', (_name, input, expected) => {
    expect(normalizeSubjectName(input)).toBe(expected);
  });
});

describe('validateSubjectName', () => {
  it.each([
    ['no characters', '', 'empty'],
    ['only spaces', ' \t ', 'empty'],
    ['only a zero-width space', '\u200B', 'empty'],
    ['1 letter', 'A', null],
    ['30 letters', 'a'.repeat(30), null],
    ['31 letters', 'a'.repeat(31), 'too_long'],
    ['30 emoji', '📚'.repeat(30), null],
    ['31 emoji', '📚'.repeat(31), 'too_long'],
    ['30 decomposed letters', 'e\u0301'.repeat(30), null],
  ])('judges a name of %s', (_name, input, expected) => {
    expect(validateSubjectName(input, [])).toBe(expected);
  });

  it.each([
    ['Math', ' MATH ', 'duplicate'],
    ['Ökonomie', 'ökonomie', 'duplicate'],
    ['Ökonomie', 'o\u0308konomie', 'duplicate'],
    ['Maße', 'MASSE', 'duplicate'],
    ['Ökonomie', 'Okonomie', null],
  ])('beside "%s" judges "%s" as %s', (storedName, input, expected) => {
    expect(validateSubjectName(input, [buildSubject({ name: storedName })])).toBe(expected);
  });
});

describe('getSelectedSubject', () => {
  it.each([
    ['biology', false, 'Biology'],
    ['art', true, 'Art'],
    ['art', false, 'Math'],
    ['deleted', true, 'Math'],
    [null, false, 'Math'],
  ])('with lastSubjectId %s and isPro %s is %s', (lastSubjectId, isPro, expectedName) => {
    const subjects = buildSubjects('Math', 'Biology', 'History', 'Art');

    expect(getSelectedSubject(subjects, lastSubjectId, isPro).name).toBe(expectedName);
  });
});

describe('getFirstUnusedColor', () => {
  it.each([
    ['none', [], '#5B9BFF'],
    ['the first and third', ['#5B9BFF', '#2DD4BF'], '#4CC9F0'],
    ['all', Object.values(SUBJECT_COLORS), '#5B9BFF'],
  ])('chooses when %s of the palette are in use', (_name, usedColors, expected) => {
    const subjects = usedColors.map((colorHex) => buildSubject({ colorHex }));

    expect(getFirstUnusedColor(subjects)).toBe(expected);
  });
});
