import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  CELERY_ARGUMENTS,
  spawnPython,
  waitForExit,
  waitUntilHealthy,
  WORKER_ARGUMENTS,
} from './api-commands';

const SHUTDOWN_TIMEOUT_MS = 5000;
const SERVICE_OPTIONS: SpawnOptions = { detached: true, stdio: ['ignore', 'inherit', 'inherit'] };

const apiPort = process.env.API_PORT ?? '8000';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const apiUrl = `http://127.0.0.1:${apiPort}`;

const services = new Set<ChildProcess>();
let isStopping = false;

/** Signals each service's process group, which includes the child of uvicorn's reloader. */
function signalServices(signal: NodeJS.Signals): void {
  for (const { pid } of services) if (pid) process.kill(-pid, signal);
}

async function stopServices(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  signalServices('SIGTERM');
  setTimeout(() => signalServices('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  await Promise.all([...services].map(waitForExit));
  process.exit(exitCode);
}

function superviseService(name: string, service: ChildProcess): void {
  services.add(service);
  service.on('exit', (exitCode, signal) => {
    services.delete(service);
    if (!isStopping) console.error(`${name} exited with ${String(exitCode ?? signal)}.`);
    void stopServices(1);
  });
}

async function startServices(): Promise<void> {
  // The command itself names PostgreSQL or Redis when it cannot reach one.
  if ((await waitForExit(spawnPython(['manage.py', 'create_database']))) !== 0) process.exit(1);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stopServices(0));

  const api = spawnPython(['manage.py', 'serve', '--port', apiPort, '--reload'], SERVICE_OPTIONS);
  superviseService('The API', api);
  superviseService('The Celery worker', spawnPython(WORKER_ARGUMENTS, SERVICE_OPTIONS));
  const schedulePath = path.join(tmpdir(), `twonook-beat-${apiPort}`);
  superviseService(
    'Celery beat',
    spawnPython([...CELERY_ARGUMENTS, 'beat', '--schedule', schedulePath], SERVICE_OPTIONS),
  );
  await waitUntilHealthy(apiUrl, api);
  if (isStopping) return;
  console.log(`The API is at ${apiUrl}. Open the address below for the two phones.`);

  superviseService(
    'Vite',
    spawn('vite', ['--port', previewPort, '--strictPort', '--clearScreen=false'], {
      ...SERVICE_OPTIONS,
      cwd: path.join(__dirname, '../apps/mobile'),
      env: { ...process.env, API_PORT: apiPort },
    }),
  );
}

startServices().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  return stopServices(1);
});
