import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, without its calls to Expo's servers. */
export const spawnExpo = (project: string, args: string[], env: Record<string, string> = {}): ChildProcess =>
  spawn(process.execPath, [cliPath, ...args], {
    cwd: project,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
