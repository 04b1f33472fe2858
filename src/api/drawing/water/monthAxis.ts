import { MONTH_COUNT } from '../../calculation/calendar';
import type { MonthResult } from '../../calculation/types';
import { estimateTextWidth, getCentredBaseline } from '../textMetrics';
import type { Bounds, ChartOptions, Shape } from '../types';

const MAX_HIGHLIGHT_WIDTH = 44;

export function getMonthAxisHeight(fontSize: number): number {
  return 2 * fontSize + 2;
}

export function getColumnCentre(plot: Bounds, columnIndex: number): number {
  return plot.x + ((columnIndex + 0.5) * plot.width) / MONTH_COUNT;
}

/** The month names below `plot`, and a highlight behind the column of `selectedMonth`. */
export function drawMonthAxis(
  months: MonthResult[],
  selectedMonth: number | null,
  plot: Bounds,
  { fontSize, localizer, theme: { colors } }: ChartOptions,
): Shape[] {
  const columnWidth = plot.width / months.length;
  const axisHeight = getMonthAxisHeight(fontSize);
  const getAbbreviation = (month: number): string => localizer.formatMonth(month, 'abbreviated');
  const doAbbreviationsFit = months.every(
    ({ month }) => estimateTextWidth(getAbbreviation(month), fontSize) + 4 < columnWidth,
  );
  const highlightWidth = Math.min(columnWidth, MAX_HIGHLIGHT_WIDTH);

  return months.flatMap(({ month }, index): Shape[] => {
    const x = getColumnCentre(plot, index);
    const isSelected = month === selectedMonth;
    const label: Shape = {
      type: 'text',
      text: doAbbreviationsFit ? getAbbreviation(month) : localizer.formatMonth(month, 'narrow'),
      x,
      y: getCentredBaseline(plot.y + plot.height + axisHeight / 2, fontSize),
      fontSize,
      fill: isSelected ? colors.accent : colors.secondaryText,
      anchor: 'middle',
      isStrong: isSelected,
    };
    const highlight: Shape = {
      type: 'rect',
      x: x - highlightWidth / 2,
      y: plot.y,
      width: highlightWidth,
      height: plot.height + axisHeight,
      radius: 6,
      fill: colors.accentTint,
    };
    return isSelected ? [highlight, label] : [label];
  });
}
