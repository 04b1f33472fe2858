import type { ValidationErrors } from 'final-form';
import type { z } from 'zod';

/** The `validate` result of a flat form: the message of `schema` for each invalid field. */
export function getFormErrors(schema: z.ZodType, values: object): ValidationErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
