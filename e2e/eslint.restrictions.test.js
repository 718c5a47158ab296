import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: path.resolve(import.meta.dirname, '..') });

const VIOLATIONS = [
  ['tools/example.js', 'crypto.randomUUID();'],
  ['tools/example.js', '[].toSorted();'],
  ['tools/example.js', 'Object.groupBy([], String);'],
  ['tools/example.js', 'Array.fromAsync([]);'],
  ['tools/example.js', 'new Intl.RelativeTimeFormat();'],
  ['tools/example.js', 'new Map().keys().toArray();'],
  ['tools/example.js', 'WebAssembly.compile();'],
  ['tools/example.js', "import '@pocketcue/dev/sandboxBilling';"],
  ['components/Example.js', "import 'expo-sqlite';"],
  ['components/Example.js', "fetch('/usage');"],
  ['components/Example.js', "export const color = '#FFFFFF';"],
  ['tools/rules/example.js', "import 'react';"],
  ['tools/rules/example.js', 'Date.now();'],
];

for (const [filePath, code] of VIOLATIONS) {
  test(`rejects ${code} in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, {
      filePath: `Application/Mobile/${filePath}`,
    });
    assert.ok(messages.some(({ ruleId }) => ruleId.startsWith('no-restricted-')));
  });
}
