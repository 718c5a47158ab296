import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createImagePicker } from '../../tools/services/imagePicker';
import { createLinks } from '../../tools/services/links';
import { createNetwork } from '../../tools/services/network';
import { createSharing } from '../../tools/services/sharing';
import { createSpeech } from '../../tools/services/speech';
import { device } from '../support/device';
import { writeInputFile } from '../support/samples';

const pickImage = async (width, height) => {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  device.pickerResults.push([writeInputFile('photo.png', await image.png().toBuffer())]);
  const [uri] = await createImagePicker().pickPhotos(1);
  return sharp(fileURLToPath(uri)).metadata();
};

test.each([
  [4000, 3000, { width: 2048, height: 1536 }],
  [3000, 4000, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('a %i×%i image becomes a JPEG of %j', async (width, height, expectedSize) => {
  expect(await pickImage(width, height)).toMatchObject({ format: 'jpeg', ...expectedSize });
});

test('the network service disables the probe of a third-party host', () => {
  createNetwork();
  expect(device.netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});

test('a shared text file replaces an earlier file of the same name', async () => {
  const file = { fileName: 'dates.ics', mimeType: 'text/calendar' };
  await createSharing().shareTextFile({ ...file, text: 'The first, longer text' });
  await createSharing().shareTextFile({ ...file, text: 'Ünïcode 豆腐' });

  expect(readFileSync(fileURLToPath(device.shares[1].url), 'utf8')).toBe('Ünïcode 豆腐');
});

test('openUrl resolves to false when no app handles the URL', async () => {
  device.canOpenUrls = false;
  expect(await createLinks().openUrl('mailto:')).toBe(false);
});

test('speech stays silent when the phone has no voice for the language', async () => {
  expect(await createSpeech().speak('สวัสดี', 'th')).toBe(false);
  expect(device.utterances).toEqual([]);
});

test.each([
  ['Mandarin to Cantonese', 'zh', { language: 'zh-HK' }, 'zh-CN'],
  ['an offline voice', 'pt', { language: 'pt-PT', identifier: 'pt-x-network' }, 'pt-PT'],
  ["Android's legacy code for Indonesian", 'id', { language: 'en-US' }, 'in-ID'],
])('speech prefers %s', async (_name, language, otherVoice, expectedLocale) => {
  device.voices = [otherVoice, { language: expectedLocale, identifier: 'expected' }];
  await createSpeech().speak('text', language);

  expect(device.utterances).toMatchObject([{ voice: 'expected' }]);
});
