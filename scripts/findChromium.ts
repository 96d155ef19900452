import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH` if it is set, else the path of the `chromium` executable on `PATH`. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}
