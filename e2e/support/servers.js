import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename, join } from 'node:path';
import { expect } from '@playwright/test';

const PREVIEW_DIRECTORY = 'apps/mobile/dev/dist';

async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** Serves the exported browser preview. Every route gets index.html. */
export async function startPreview() {
  const server = createServer((request, response) => {
    const path = join(PREVIEW_DIRECTORY, decodeURI(new URL(request.url, 'http://x').pathname));
    const isAsset = basename(path).includes('.') && existsSync(path);
    response.end(readFileSync(isAsset ? path : join(PREVIEW_DIRECTORY, 'index.html')));
  });
  return { url: `http://127.0.0.1:${await listenOnFreePort(server)}`, stop: () => server.close() };
}

/** Starts the server's development entry on a free port and a scratch database of its own. */
export async function startApi({ isSeeded }) {
  const probe = createServer();
  const port = await listenOnFreePort(probe);
  await once(probe.close(), 'close');
  const url = `http://127.0.0.1:${port}`;
  const env = { ...process.env, HOST: '127.0.0.1', PORT: port, SEED: isSeeded ? '1' : '0' };
  const runPython = (...args) =>
    spawn('.venv/bin/python', args, {
      cwd: 'apps/server',
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const scratchName = `e2e_${port}`;
  let child;

  const server = {
    url,
    async start() {
      child = runPython('-m', 'dev', '--scratch', scratchName);
      const isHealthy = () =>
        fetch(`${url}/health`).then(
          (response) => response.ok,
          () => false,
        );
      await expect.poll(isHealthy, { timeout: 170_000, intervals: [250] }).toBe(true);
    },
    /** Kills the process and keeps its database, so that `start` restarts it. */
    async kill() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    async stop() {
      await server.kill();
      await once(runPython('-m', 'dev.drop_scratch', scratchName), 'exit');
    },
  };
  await server.start();
  return server;
}
