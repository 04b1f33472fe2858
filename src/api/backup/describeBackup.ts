import type { Localizer } from '../i18n/types';
import { joinWithoutBreak } from '../report/formatFigures';

export type RecordCounts = { wallCount: number; materialCount: number };

/** "12 walls and 1 own material". A count of 0 is left out. */
export function describeRecordCounts(
  { wallCount, materialCount }: RecordCounts,
  localizer: Localizer,
): string {
  const { t, formatValue, formatList } = localizer;
  const parts = [
    { key: 'backup.wallCount', count: wallCount },
    { key: 'backup.materialCount', count: materialCount },
  ] as const;
  return formatList(
    parts
      .filter(({ count }) => count > 0)
      .map(({ key, count }) => t(key, { count, number: formatValue('count', count) })),
  );
}

export function describeLastBackup(lastBackupAt: string | null, { t, formatDate }: Localizer): string {
  if (lastBackupAt === null) {
    return t('backup.noBackup');
  }
  return t('backup.lastBackup', { date: joinWithoutBreak(...formatDate(lastBackupAt).split(' ')) });
}
