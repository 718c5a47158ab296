import { chromium } from 'playwright-core';
import which from 'which';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 60_000;

export const launchBrowser = async () =>
  chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) });

/** Opens `url` as a fresh install. */
export const openPhonePage = async (browser, url) => {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, locale: 'en-GB' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(url);
  return page;
};
