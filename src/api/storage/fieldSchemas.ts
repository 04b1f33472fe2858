import { z } from 'zod';
import { MAX_NAME_LENGTH, type Range } from '../wall/limits';

/** NUL, the byte-order mark and unpaired surrogates: SQLite drivers do not return them as written. */
const UNSTORABLE_CHARACTERS = /[\0\uFEFF\uD800-\uDFFF]/gu;

export const idSchema = z.string().regex(/^[ -~]+$/);

export const timestampSchema = z.iso.datetime();

/** The length is counted in code points, so that an emoji does not count twice. */
export const nameSchema = z
  .string()
  .overwrite(name => name.replace(UNSTORABLE_CHARACTERS, ''))
  .refine(
    name => name.trim() !== '' && Array.from(name).length <= MAX_NAME_LENGTH,
    `Expected a name of 1 to ${MAX_NAME_LENGTH} characters`,
  );

export function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}
