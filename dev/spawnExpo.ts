import { spawn, type ChildProcess } from 'node:child_process';

/** Runs the Expo CLI on the dev workspace without internet access. It ends with this process. */
export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Turns off Bonjour advertising and the download of the debugger's desktop shell.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
  process.once('exit', () => child.kill());
  return child;
}
