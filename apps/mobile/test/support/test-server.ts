import type { ChildProcess } from 'node:child_process';
import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {
  spawnPython,
  waitForExit,
  waitUntilHealthy,
  WORKER_ARGUMENTS,
} from '../../../../scripts/api-commands';
import { DevApi } from '../../dev/dev-api';

type EnvironmentVariables = Record<string, string>;

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
function createVariables(): EnvironmentVariables {
  const databaseName = `twonook_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = databaseName;
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: databaseName,
    BLOB_DIRECTORY: path.join(tmpdir(), databaseName),
  };
}

/** The real API and Celery worker, on a port, database, blob directory and Redis prefix of its own. */
export class TestServer extends DevApi {
  /** Everything that the server's processes have logged. */
  output = '';
  /** The sum of all `advanceClock` calls. */
  clockOffsetMs = 0;
  private api: ChildProcess | null = null;
  private worker: ChildProcess | null = null;

  private constructor(
    readonly port: number,
    readonly variables: EnvironmentVariables,
  ) {
    super(`http://127.0.0.1:${port}`);
  }

  static async create(extraVariables: EnvironmentVariables = {}): Promise<TestServer> {
    // Below the ephemeral range, so that no client socket takes the port during a restart.
    const port = await getPort({ host: '127.0.0.1', port: randomInt(20_000, 32_000) });
    const server = new TestServer(port, { ...createVariables(), ...extraVariables });
    await server.runCommand('create_database');
    try {
      server.worker = server.spawnProcess(WORKER_ARGUMENTS);
      await server.start();
    } catch (error) {
      await server.destroy();
      throw new Error(`The test server did not start:\n${server.output}`, { cause: error });
    }
    return server;
  }

  async start(): Promise<void> {
    this.api ??= this.spawnProcess(['manage.py', 'serve', '--port', String(this.port)]);
    await waitUntilHealthy(this.url, this.api);
  }

  /** Ends the API process with SIGKILL. The database stays. */
  async kill(): Promise<void> {
    await killProcess(this.api);
    this.api = null;
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  async destroy(): Promise<void> {
    await Promise.all([this.kill(), killProcess(this.worker)]);
    await this.runCommand('drop_database');
  }

  override async advanceClock(durationMs: number): Promise<void> {
    await super.advanceClock(durationMs);
    this.clockOffsetMs += durationMs;
  }

  /** Runs a manage.py command against this server's database and returns its standard output. */
  async runCommand(...commandArguments: string[]): Promise<string> {
    const command = this.spawnProcess(['manage.py', ...commandArguments]);
    let standardOutput = '';
    command.stdout?.on('data', (chunk: string) => (standardOutput += chunk));
    await once(command, 'close');
    if (command.exitCode !== 0) {
      throw new Error(`manage.py ${commandArguments.join(' ')} failed:\n${this.output}`);
    }
    return standardOutput;
  }

  private spawnProcess(pythonArguments: string[]): ChildProcess {
    const child = spawnPython(pythonArguments, { env: this.variables, stdio: 'pipe' });
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (chunk: string) => {
        this.output += chunk;
        if (process.env.SERVER_LOG) process.stderr.write(chunk);
      });
    }
    const killChild = (): boolean => child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    return child;
  }
}

async function killProcess(child: ChildProcess | null): Promise<void> {
  if (!child) return;
  child.kill('SIGKILL');
  await waitForExit(child);
}
