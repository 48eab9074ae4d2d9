import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import which from 'which';
import { waitForExit } from '../../../../scripts/api-commands';

const CONFIG_PATH = path.join(__dirname, '../../../../infra/coturn/turnserver.conf');
const HOST = '127.0.0.1';

export interface TestRelay {
  /** The server's environment variables for this relay. */
  variables: { TURN_URLS: string; TURN_SECRET: string };
  /** Loses every allocation, which breaks the path of each relayed call. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts coturn with the deployed configuration, except that it listens and relays on loopback. */
export async function startRelay(): Promise<TestRelay> {
  const port = await getPort({ host: HOST });
  const secret = randomBytes(24).toString('hex');
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'twonook-relay-'));
  const executablePath = await which('turnserver');
  const relayArguments = [
    ...['-c', CONFIG_PATH],
    '--realm=twonook.test',
    `--static-auth-secret=${secret}`,
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    `--allowed-peer-ip=${HOST}`,
    `--pidfile=${path.join(stateDirectory, 'pid')}`,
    `--db=${path.join(stateDirectory, 'database')}`,
  ];
  const spawnRelay = () =>
    spawn(executablePath, relayArguments, { stdio: process.env.SERVER_LOG ? 'inherit' : 'ignore' });
  let relay = spawnRelay();

  async function killRelay() {
    relay.kill('SIGKILL');
    await waitForExit(relay);
  }

  return {
    variables: { TURN_URLS: `turn:${HOST}:${port}?transport=udp`, TURN_SECRET: secret },
    async restart() {
      await killRelay();
      relay = spawnRelay();
    },
    async stop() {
      await killRelay();
      await rm(stateDirectory, { recursive: true });
    },
  };
}
