import { z } from 'zod';
import { isWithinNameLength, MAX_NAME_LENGTH, type Range } from '../wall/limits';

// Not a `u` pattern: Babel compiles that to one that also consumes the character before a low surrogate.
const SURROGATE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uFEFF\uD800-\uDFFF]/g;

/** Removes NUL, byte-order marks and unpaired surrogates, which native code does not return as written. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1');
}

export const idSchema = z.string().regex(/^[ -~]+$/);

/** Normalised to UTC with milliseconds, so that timestamps sort as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(timestamp => new Date(timestamp).toISOString())
  .pipe(z.iso.datetime());

export const nameSchema = z
  .string()
  .overwrite(removeUnstorableCharacters)
  .refine(
    name => name.trim() !== '' && isWithinNameLength(name),
    `Expected a name of 1 to ${MAX_NAME_LENGTH} characters`,
  );

export function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}
