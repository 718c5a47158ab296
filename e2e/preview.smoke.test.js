import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPreview } from './support/preview.js';
import {
  acceptUploadNotice,
  pressButtons,
  SAMPLE_FLOWS,
  waitForCard,
} from './support/userActions.js';

const DESKTOP_VIEWPORT = { width: 1440, height: 800 };
const EXPECTED_CARDS = {
  menu: { title: /Tasca do Farol/, text: /14\.50/ },
  meeting: { title: /launch/i, text: /Call the printer/ },
  study: { title: /Cell organelles/, text: /Start review/ },
  document: { title: /Electricity bill/, text: /£128\.40/ },
};

const preview = await startPreview();
after(preview.stop);

for (const [type, expected] of Object.entries(EXPECTED_CARDS)) {
  test(`the ${type} sample becomes a card that survives a reload`, async () => {
    const page = await preview.openPage({ viewport: DESKTOP_VIEWPORT });
    await pressButtons(page, ...SAMPLE_FLOWS[type]);
    await acceptUploadNotice(page);
    await waitForCard(page);

    await page.reload();
    await pressButtons(page, expected.title);

    assert.match(await page.getByText(expected.text).first().innerText(), expected.text);
    await page.close();
  });
}
