import { z } from 'zod';

import type { Tables } from '../../db/tables';
import { type AmountError, parseAmount } from '../../lib/amount';
import { localDateSchema, projectIdSchema, titleSchema } from '../validation/field-schemas';

const AMOUNT_ERROR_MESSAGES: Record<AmountError, string> = {
  empty: 'Enter a number.',
  invalid: 'Enter just a number, such as 12.',
  negative: 'The number can’t be negative.',
  tooPrecise: 'Use at most three decimals.',
  tooLarge: 'Use a number below one billion.',
};

export type GoalValues = Omit<Tables['goal'], 'id' | 'status' | 'createdAt'>;

/** The amounts are text in the user's locale. */
export type GoalFormValues = Omit<GoalValues, 'targetThousandths' | 'currentThousandths'> & {
  target: string;
  current: string;
};

/** Converts typed text to thousandths. A positive amount is required; any other defaults to 0. */
export function createAmountSchema(
  languageTag: string,
  { isPositive }: { isPositive: boolean },
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const amount = parseAmount(isPositive ? text : text.trim() || '0', languageTag);
    if ('error' in amount) context.addIssue(AMOUNT_ERROR_MESSAGES[amount.error]);
    else if (isPositive && amount.thousandths === 0) context.addIssue('Enter a number above zero.');
    else return amount.thousandths;
    return z.NEVER;
  });
}

export function createGoalFormSchema(languageTag: string): z.ZodType<GoalValues, GoalFormValues> {
  return z
    .object({
      title: titleSchema,
      description: z.string().trim(),
      target: createAmountSchema(languageTag, { isPositive: true }),
      unit: z.string().trim().max(30, 'Use at most 30 characters.'),
      current: createAmountSchema(languageTag, { isPositive: false }),
      dueDate: localDateSchema.nullable(),
      projectId: projectIdSchema,
    })
    .transform(({ target, current, ...values }) => ({
      ...values,
      targetThousandths: target,
      currentThousandths: current,
    }));
}
