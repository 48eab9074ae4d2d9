import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const API_DIRECTORY = path.join(__dirname, '../apps/api');
export const CELERY_ARGUMENTS = ['-m', 'celery', '--app', 'config', '--quiet'];
export const WORKER_ARGUMENTS = [
  ...CELERY_ARGUMENTS,
  'worker',
  '--pool=threads',
  '--concurrency=4',
  '--without-mingle',
  '--without-gossip',
];

const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');
const HEALTH_POLL_INTERVAL_MS = 50;

/** Runs the server's Python interpreter with the development settings. */
export function spawnPython(pythonArguments: string[], options: SpawnOptions = {}): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are not installed. Run: poetry -C apps/api install");
  }
  return spawn(PYTHON_PATH, pythonArguments, {
    cwd: API_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      // Container images often set this, and each start then compiles Django again.
      PYTHONDONTWRITEBYTECODE: '',
      ...options.env,
    },
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves to the exit code, or to null when a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode;
}

export async function waitUntilHealthy(apiUrl: string, server: ChildProcess): Promise<void> {
  while (!hasExited(server)) {
    // The connection is refused until the server listens.
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`The server exited before ${apiUrl}/health answered.`);
}
