/** Amounts are integer thousandths, so that sums are exact. */
export const THOUSANDTHS_PER_UNIT = 1000;
export const MAX_THOUSANDTHS = 999_999_999_999;

export type AmountError = 'empty' | 'invalid' | 'negative' | 'tooPrecise' | 'tooLarge';
export type ParsedAmount = { thousandths: number } | { error: AmountError };

/**
 * Reads an amount as people type it. The locale decides only the ambiguous form: "1,189" is 1189 in
 * English and 1.189 in German, while "2,5" and "2.5" are 2.5 in both.
 */
export function parseAmount(text: string, languageTag: string): ParsedAmount {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const localDigits = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));
  const compactText = [...text.replace(/[\s'’٬]/g, '').replace(/^\+/, '')]
    .map((character) => (localDigits.includes(character) ? localDigits.indexOf(character) : character))
    .join('')
    .normalize('NFKC');
  if (compactText === '') return { error: 'empty' };
  if (/^[-−–]/.test(compactText)) return { error: 'negative' };

  const [group, decimal] = numberFormat.format(0.5).includes(',')
    ? (['.', ','] as const)
    : ([',', '.'] as const);
  const isGrouped = new RegExp(
    `^[1-9]\\d{0,2}([${group}]\\d{2,3})*[${group}]\\d{3}([${decimal}]\\d*)?$`,
  ).test(compactText);
  const [, whole = '', fraction = ''] =
    /^(\d*)[.,٫]?(\d*)$/.exec(isGrouped ? compactText.replaceAll(group, '') : compactText) ?? [];
  if (whole + fraction === '') return { error: 'invalid' };
  if (/[1-9]/.test(fraction.slice(3))) return { error: 'tooPrecise' };

  const thousandths = Number(whole + fraction.padEnd(3, '0').slice(0, 3));
  return thousandths > MAX_THOUSANDTHS ? { error: 'tooLarge' } : { thousandths };
}
