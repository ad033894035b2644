import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** An absolute path, from one relative to the project's root. */
export const inProject = (...parts) =>
  resolve(import.meta.dirname, '..', ...parts);

export const readText = path => readFileSync(inProject(path), 'utf8');

export const readJson = path => JSON.parse(readText(path));

/** Gives what a program printed. If it fails, the error holds its output. */
export function run(program, args, folder = '.') {
  return execFileSync(program, args, {
    cwd: inProject(folder),
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
