import { spawn, type ChildProcess } from 'node:child_process';

/** Runs Expo's command line in a project, without its calls to Expo's servers. */
export const expo = (project: string, args: string[], env: Record<string, string> = {}): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
