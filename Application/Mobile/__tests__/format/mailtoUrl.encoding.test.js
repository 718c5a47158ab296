import * as fc from 'fast-check';
import { buildMailtoUrl } from '../../tools/format/mailtoUrl';

test('a line break in the subject cannot start another header', () => {
  expect(buildMailtoUrl({ subject: 'Hi\r\nBcc: a', body: 'x' })).toBe(
    'mailto:?subject=Hi%20Bcc%3A%20a&body=x',
  );
});

test('an unpaired surrogate is replaced and a paired one is kept', () => {
  expect(decodeURIComponent(buildMailtoUrl({ subject: '\uD83D', body: '😀' }))).toBe(
    'mailto:?subject=\uFFFD&body=😀',
  );
});

test('no text adds a recipient or a field to the link', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(anyText, anyText, (subject, body) => {
      expect(buildMailtoUrl({ subject, body })).toMatch(
        /^mailto:\?subject=[^&?#=]*&body=[^&?#=]*$/,
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
