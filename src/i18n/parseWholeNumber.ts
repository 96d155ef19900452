/** Arabic-Indic, Persian, Devanagari and Bengali digits. Each run of ten starts at a known zero. */
const NATIVE_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = NATIVE_ZEROS.find((candidate) => code >= candidate && code < candidate + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Reads what a number pad types in any of the locale's digits. Returns NaN for anything else. */
export function parseWholeNumber(text: string): number {
  const digits = Array.from(text.trim().normalize('NFKC'), toAsciiDigit).join('');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
