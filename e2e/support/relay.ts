import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base } from './fixtures';

const HOST = '127.0.0.1';

export const IS_COTURN_INSTALLED = !spawnSync('turnserver', ['--version']).error;
export const COTURN_SKIP_MESSAGE = 'turnserver is not on PATH; install coturn to run call tests';

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(port: number) {
  await expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect');
    socket.destroy();
  }).toPass({ timeout: 20_000 });
}

/** A `test` whose server uses a real coturn that listens and relays on loopback alone. */
export const test = base.extend({
  serverEnvironment: [
    async ({}, use) => {
      const port = await findFreePort();
      const secret = randomBytes(24).toString('hex');
      const directory = await mkdtemp(join(tmpdir(), 'parejo-coturn-'));
      const child = spawn(
        'turnserver',
        [
          '-n',
          `--listening-ip=${HOST}`,
          `--listening-port=${port}`,
          `--relay-ip=${HOST}`,
          '--relay-threads=1',
          '--realm=parejo.test',
          '--use-auth-secret',
          `--static-auth-secret=${secret}`,
          '--allow-loopback-peers',
          '--denied-peer-ip=0.0.0.0-255.255.255.255',
          `--allowed-peer-ip=${HOST}`,
          '--no-tcp-relay',
          '--no-tls',
          '--no-dtls',
          '--no-cli',
          '--log-file=stdout',
          `--pidfile=${join(directory, 'pid')}`,
          `--userdb=${join(directory, 'users')}`,
        ],
        { stdio: 'ignore' },
      );
      const exit = once(child, 'exit');
      try {
        await waitUntilListening(port);
        await use({ TURN_URL: `turn:${HOST}:${port}`, TURN_SECRET: secret });
      } finally {
        child.kill();
        await exit;
        await rm(directory, { recursive: true });
      }
    },
    { scope: 'worker' },
  ],
});

/** Pass as `prepare`. Keeps the page's peer connections on `window`. */
export function recordCalls(page) {
  return page.addInitScript(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
}

/** Reads the statistics of the page's latest peer connection. Requires `recordCalls`. */
export function getCallStatistics(page) {
  return page.evaluate(async () => {
    const reports = [...(await window.peerConnections.at(-1).getStats()).values()];
    const inbound = reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio');
    const pairId = reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
    const pair = reports.find(({ id }) => id === pairId);
    return {
      packetsReceived: inbound?.packetsReceived ?? 0,
      audioEnergy: inbound?.totalAudioEnergy ?? 0,
      localCandidateType: reports.find(({ id }) => id === pair?.localCandidateId)?.candidateType,
    };
  });
}
