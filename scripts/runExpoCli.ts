import { execFileSync } from 'node:child_process';

/** Runs an Expo command-line tool offline and returns its output. Throws on a non-zero exit. */
export function runExpoCli(
  tool: 'expo' | 'expo-modules-autolinking',
  toolArguments: string[],
  projectDirectory: string,
): string {
  return execFileSync('npx', ['--no', '--', tool, ...toolArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
