import type { TFunction } from 'i18next';
import type { QuantityFormatter, UnitSystem } from '../units/types';
import type { Language } from './language';

/** All that a view or report needs to produce text in one language and unit system. */
export type Localizer = QuantityFormatter & {
  language: Language;
  unitSystem: UnitSystem;
  t: TFunction;
  /** `month` is 1 to 12: "January", "Jan" or "J". */
  formatMonth(month: number, width?: 'wide' | 'abbreviated' | 'narrow'): string;
  /** "10 Jan 2027", or "Jan 10, 2027" in English with US units. */
  formatDate(isoDate: string): string;
  /** "Today", "Yesterday", "4 Jan", or the date with its year. */
  formatRelativeDate(isoDate: string, now: Date): string;
  /** "a, b and c" */
  formatList(items: string[]): string;
};

/** A run of plain text. Emphasis is a flag and not markup, so that users' names are never parsed. */
export type TextSegment = { text: string; isStrong?: boolean };
