import fc from 'fast-check';

import { MAX_THOUSANDTHS, parseAmount } from './amount';
import { createFormatter } from './formatter';

test.each([
  ['2,5', 'de-DE', 2500],
  ['2.5', 'de-DE', 2500],
  ['2,5', 'en-US', 2500],
  ['1,189', 'en-US', 1_189_000],
  ['1,189', 'de-DE', 1189],
  ['1.189,25', 'de-DE', 1_189_250],
  ['0,125', 'en-US', 125],
  ['1 189,5', 'fr-FR', 1_189_500],
  [' +12 ', 'en-US', 12_000],
  ['.5', 'en-US', 500],
  ['5.', 'en-US', 5000],
  ['1.5000', 'en-US', 1500],
  ['１２', 'ja-JP', 12_000],
])('reads "%s" in %s as %d thousandths', (text, languageTag, thousandths) => {
  expect(parseAmount(text, languageTag)).toEqual({ thousandths });
});

test.each([
  [' ', 'empty'],
  ['ten', 'invalid'],
  ['1e3', 'invalid'],
  ['1.2.3', 'invalid'],
  ['.', 'invalid'],
  ['-1', 'negative'],
  ['0.0005', 'tooPrecise'],
  ['1000000000', 'tooLarge'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseAmount(text, 'en-US')).toEqual({ error });
});

test.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'en-IN', 'ar-EG'])(
  'reads back every amount formatted in %s',
  (languageTag) => {
    const { formatAmount } = createFormatter({ languageTag, uses24HourClock: null });

    fc.assert(
      fc.property(
        fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_THOUSANDTHS })),
        (thousandths) => {
          expect(parseAmount(formatAmount(thousandths), languageTag)).toEqual({ thousandths });
        },
      ),
      { seed: 1 },
    );
  },
);
