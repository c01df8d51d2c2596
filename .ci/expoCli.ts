import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI without network access. Throws when its exit code is not 0. */
export function runExpoCli(workingDirectory: string, commandArguments: string[]): void {
  execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'), commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
}
