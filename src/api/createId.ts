import { nanoid } from 'nanoid/non-secure';

/** A random record id. Ids are not secrets, and Hermes has no `crypto`. */
export function createId(): string {
  return nanoid();
}
