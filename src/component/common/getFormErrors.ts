import { setIn, type ValidationErrors } from 'final-form';
import type { z } from 'zod';

/** The issues of `schema` with `values`, nested by field name as final-form expects them. */
export function getFormErrors(schema: z.ZodType, values: unknown): ValidationErrors {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduceRight(
    (errors, { path, message }) => setIn(errors, path.reduce(appendPathKey, ''), message) ?? {},
    {},
  );
}

function appendPathKey(name: string, key: PropertyKey): string {
  if (typeof key === 'number') {
    return `${name}[${key}]`;
  }
  return name === '' ? String(key) : `${name}.${String(key)}`;
}
