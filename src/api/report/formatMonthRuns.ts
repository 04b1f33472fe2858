import { MONTH_COUNT } from '../calculation/calendar';
import type { Localizer } from '../i18n/types';

/** The month `offset` months after `month`, wrapping round December. */
export function addMonths(month: number, offset: number): number {
  return ((month - 1 + offset + MONTH_COUNT) % MONTH_COUNT) + 1;
}

function findRuns(months: number[]): number[][] {
  const firstMonths = months.filter(month => !months.includes(addMonths(month, -1)));
  return firstMonths.map(firstMonth => {
    const run: number[] = [];
    for (let month = firstMonth; months.includes(month); month = addMonths(month, 1)) {
      run.push(month);
    }
    return run;
  });
}

/** "from October to March", "in January and February" or "all year", for months numbered 1 to 12. */
export function formatMonthRuns(months: number[], { t, formatMonth, formatList }: Localizer): string {
  if (months.length === MONTH_COUNT) {
    return t('verdict.months.all');
  }
  const runs = findRuns(months).map(run => run.map(month => formatMonth(month)));
  const phrases = runs
    .filter(run => run.length > 2)
    .map(run => t('verdict.months.run', { first: run[0], last: run[run.length - 1] }));
  const listedMonths = runs.filter(run => run.length <= 2).flat();
  return formatList(
    listedMonths.length > 0
      ? [...phrases, t('verdict.months.listed', { months: formatList(listedMonths) })]
      : phrases,
  );
}
