import * as fc from 'fast-check';

import { TEXT_STYLES } from './stylesheet';
import { estimateTextWidth, wrapText } from './text-metrics';

const style = TEXT_STYLES.row;
const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(' ', '\n', '\r', '\u2028', '-', 'W', '\u0301'),
  ),
  size: 'medium',
});

test('wrapping loses no visible character', async () => {
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  await fc.assert(
    fc.property(anyText, fc.integer({ min: 1, max: 300 }), (text, width) => {
      expect(removeWhitespace(wrapText(text, width, style).join(''))).toBe(removeWhitespace(text));
    }),
  );
});

test('no wrapped line exceeds the width', async () => {
  await fc.assert(
    fc.property(anyText, (text) => {
      const widths = wrapText(text, 150, style).map((line) =>
        estimateTextWidth(line.trimEnd(), style),
      );
      expect(Math.max(...widths)).toBeLessThanOrEqual(150);
    }),
  );
});

test('a line breaks between words', () => {
  expect(wrapText('boiler pump replaced', 60, style)).toEqual(['boiler pump ', 'replaced']);
});

test('line breaks are kept and blank lines are collapsed', () => {
  expect(wrapText('first\r\n\r\nsecond\n', 200, style)).toEqual(['first\n', 'second']);
});
