import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Browser } from 'playwright-core';
import serveHandler from 'serve-handler';
import which from 'which';

import { runExpo } from './runExpo';

const BUILD_DIRECTORY = 'dev/dist';
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export type Preview = { browser: Browser; origin: string };

export function buildPreview(): void {
  runExpo('export --platform web --output-dir dist dev');
}

/** Serves the built preview on loopback and runs `task` with a headless Chromium. */
export async function runWithPreview(task: (preview: Preview) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: CHROMIUM_FLAGS,
  });
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: BUILD_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  try {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;
    await task({ browser, origin: `http://127.0.0.1:${port}` });
  } finally {
    await browser.close();
    server.close();
  }
}
