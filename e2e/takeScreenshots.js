import path from 'node:path';
import sharp from 'sharp';
import { startPreview } from './support/preview.js';
import {
  acceptUploadNotice,
  pressButtons,
  SAMPLE_FLOWS,
  waitForCard,
} from './support/userActions.js';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../docs/cards.png');
const TRANSITION_DURATION_MS = 1000;
const GAP_PX = 24;

const preview = await startPreview();
try {
  const screenshots = [];
  for (const buttonNames of Object.values(SAMPLE_FLOWS)) {
    const page = await preview.openPage({ deviceScaleFactor: 1.5 });
    await pressButtons(page, ...buttonNames);
    await acceptUploadNotice(page);
    await waitForCard(page);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    screenshots.push(await page.screenshot());
  }
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: GAP_PX, background: '#1A2D45' },
  })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
} finally {
  await preview.stop();
}
