import { once } from 'node:events';
import { startRelayProcess } from '@pocketcue/relay/test/support/startRelayProcess.js';
import express from 'express';
import { chromium } from 'playwright-core';
import which from 'which';
import { exportProject } from './expoExport.js';

const PAGE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const ACTION_TIMEOUT_MS = 90_000;

/** Builds and serves the browser preview with a real relay. Each `openPage` is a fresh install. */
export const startPreview = async () => {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const outputDirectory = await exportProject('dev', ['--platform=web']);
  const relay = await startRelayProcess({ hasSandboxStore: true });
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch({ executablePath });

  const openPage = async (pageOptions) => {
    const page = await browser.newPage({ ...PAGE_OPTIONS, ...pageOptions });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.goto(
      `http://127.0.0.1:${server.address().port}/?relayPort=${new URL(relay.url).port}`,
    );
    return page;
  };

  const stop = async () => {
    await browser.close();
    server.close();
    await relay.stop();
  };
  return { openPage, relayUrl: relay.url, stop };
};
