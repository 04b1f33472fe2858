import { z } from 'zod';
import type { Range } from '../wall/limits';
import type { Quantity, QuantityFormatter } from './types';

type Options = {
  quantity: Quantity;
  range: Range;
  /** The field's text is rounded, so text that still shows this value yields it exactly. */
  initialValue?: number;
};

/** Parses the text of a form field into an SI value. */
export function createQuantitySchema(
  { quantity, range, initialValue }: Options,
  { formatInput, parseQuantity }: QuantityFormatter,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    if (initialValue !== undefined && text === formatInput(quantity, initialValue)) {
      return initialValue;
    }
    const parsed = parseQuantity(quantity, text, range);
    if (parsed.isValid) {
      return parsed.value;
    }
    context.addIssue(parsed.message);
    return z.NEVER;
  });
}

/** Like `schema`, but an empty field yields undefined. */
export function createOptionalSchema(
  schema: z.ZodType<number, string>,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(schema.optional());
}
