import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startRelayProcess } from '@pocketcue/relay/test/support/startRelayProcess.js';
import { groupBy } from 'es-toolkit';
import { findCases, runCase } from './cases.js';

const saveResult = (outputDirectory, { setName, name }, output) => {
  mkdirSync(path.join(outputDirectory, setName), { recursive: true });
  writeFileSync(
    path.join(outputDirectory, setName, `${name}.json`),
    JSON.stringify(output, null, 2),
  );
};

const scoreSet = async (cases, { relayUrl, outputDirectory }) => {
  const { countCase, computeMeasures } = await import(
    `./measures/${path.basename(cases[0].expected.type)}.js`
  );
  const totals = {};
  for (const testCase of cases) {
    const result = await runCase(relayUrl, testCase);
    const counts = countCase(testCase.expected, result);
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    if (outputDirectory) saveResult(outputDirectory, testCase, { counts, result });
  }
  return computeMeasures(totals);
};

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { output: { type: 'string' } },
});
const cases = positionals.flatMap((directory) => findCases(directory));
if (cases.length === 0) {
  console.error('No expected.json found. Usage: npm run eval -- DIRECTORY [--output=DIRECTORY]');
  process.exit(1);
}

const relay = await startRelayProcess();
try {
  const sets = groupBy(cases, ({ setName, expected }) => `${setName} (${expected.type})`);
  for (const [title, setCases] of Object.entries(sets)) {
    const measures = await scoreSet(setCases, {
      relayUrl: relay.url,
      outputDirectory: values.output,
    });
    console.log(`${title}, ${setCases.length} cases`);
    for (const [name, percent] of Object.entries(measures)) {
      if (percent !== null) console.log(`  ${name.padEnd(22)}${percent.toFixed(1).padStart(5)}`);
    }
  }
} finally {
  await relay.stop();
}
