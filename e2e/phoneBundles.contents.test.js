import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { exportProject } from './support/expoExport.js';

// The Hermes compiler has no Linux Arm build; `npm run bench` measures the bytecode.
const outputDirectory = await exportProject('Application/Mobile', [
  '--source-maps',
  '--no-bytecode',
]);

const listBundledModules = async (platform) => {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
};

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains the production entry point`, async () => {
    assert.ok((await listBundledModules(platform)).includes('/Application/Mobile/index.js'));
  });

  test(`the ${platform} bundle contains no development, test or relay module`, async () => {
    const modulePaths = await listBundledModules(platform);
    const excludedPattern = /^\/dev\/|^\/Application\/Relay\/|\/__tests__\/|\/react-native-web\//;
    assert.deepEqual(
      modulePaths.filter((modulePath) => excludedPattern.test(modulePath)),
      [],
    );
  });
}
