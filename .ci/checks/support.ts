import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const REPOSITORY = resolve(__dirname, '../..');

/** Prints one line. A failure sets the exit code and lets the other checks run. */
export function check(claim: string, holds: boolean): void {
  console.log(`${holds ? 'ok  ' : 'FAIL'} ${claim}`);
  if (!holds) process.exitCode = 1;
}

export function inTempFolder(work: (folder: string) => void): void {
  const folder = mkdtempSync(join(tmpdir(), 'claimfolio-'));
  try {
    work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Runs one of Expo's programs offline, and gives what it printed. */
export function runExpo(program: 'cli' | 'autolinking', args: string[], cwd: string): string {
  const script = join(REPOSITORY, 'node_modules/expo/bin', program);
  const { status, stdout, stderr } = spawnSync(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
