import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH` if it is set, else the path of the `chromium` executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    return CHROMIUM_PATH;
  }
  const executablePath = PATH.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}
