import type { Localizer } from '../i18n/types';

const MAX_LISTED_NAME_COUNT = 4;

/** “A”, “B” and “C”. A longer list ends with the count of the rest, which is never just one. */
export function describeWallNames(names: string[], { t, formatList, formatValue }: Localizer): string {
  const listedCount = names.length > MAX_LISTED_NAME_COUNT ? MAX_LISTED_NAME_COUNT - 1 : names.length;
  const items: string[] = names.slice(0, listedCount).map(name => t('verdict.quoted', { name }));
  if (listedCount < names.length) {
    items.push(t('materials.usage.more', { number: formatValue('count', names.length - listedCount) }));
  }
  return formatList(items);
}
