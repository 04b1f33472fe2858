import { MONTH_COUNT } from '../../calculation/calendar';
import { clampValue } from '../../calculation/numbers';
import type { Result } from '../../calculation/types';
import type { Localizer } from '../../i18n/types';
import { drawAxis, getAxisWidth, getTickStep, type Tick } from '../axis';
import { createIndices } from '../geometry';
import { mixColors } from '../mixColors';
import type { Bounds, ChartOptions, Drawing, DrawingColors, Polyline, Shape } from '../types';
import { drawLimit } from './limitLine';
import { getMoistureYear, getWaterPhase, isDryAllYear, type WaterPhase } from './moistureYear';
import { drawMonthAxis, getColumnCentre, getMonthAxisHeight } from './monthAxis';

/** The twelve months divide the width of `plot` equally. */
type WaterDrawing = Drawing & { plot: Bounds };

const MAX_TICK_STEP_COUNT = 4;
/** Below this share of the limit, the axis follows the water and leaves the limit out. */
const MIN_SHARE_OF_LIMIT = 0.2;
const MIN_AXIS_GM2 = 1;
const MIN_BAR_HEIGHT = 2.5;
const MAX_BAR_WIDTH = 28;
const PLOT_TOP_PADDING = 6;

export function getBarColor(phase: WaterPhase, colors: DrawingColors): string {
  return phase === 'collecting' ? colors.water : mixColors(colors.water, colors.surface, 0.56);
}

function getWaterTicks({ maxAccumGm2, limitGm2 }: Result, localizer: Localizer): Tick[] {
  const shownLimitGm2 = maxAccumGm2 >= MIN_SHARE_OF_LIMIT * limitGm2 ? limitGm2 : 0;
  const max = localizer.toDisplayValue('water', Math.max(maxAccumGm2, shownLimitGm2, MIN_AXIS_GM2));
  const step = getTickStep(max, MAX_TICK_STEP_COUNT);
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  return createIndices(max / step + 1).map(index => ({
    value: localizer.fromDisplayValue('water', index * step),
    label: localizer.formatValue('count', index * step, index === 0 ? 0 : decimals),
  }));
}

/** A check mark for each month. */
function drawDryYear(result: Result, selectedMonth: number | null, options: ChartOptions): WaterDrawing {
  const { width, fontSize, theme } = options;
  const radius = Math.min(width / MONTH_COUNT / 2 - 2.5, 12);
  const plot = { x: 0, y: 0, width, height: 2 * radius + 5 };
  const y = plot.height - radius;
  const centres = result.months.map((_, index) => getColumnCentre(plot, index));
  const checkMarks = centres.map(
    (x): Polyline => [
      [x - 0.38 * radius, y],
      [x - 0.1 * radius, y + 0.28 * radius],
      [x + 0.38 * radius, y - 0.26 * radius],
    ],
  );
  const shapes: Shape[] = [
    ...drawMonthAxis(getMoistureYear(result), selectedMonth, plot, options),
    ...centres.map((x): Shape => ({ type: 'circle', x, y, radius, fill: theme.colors.safeTint })),
    { type: 'path', polylines: checkMarks, stroke: theme.colors.safe, strokeWidth: 1.6 },
  ];
  return { width, height: plot.height + getMonthAxisHeight(fontSize), shapes, plot };
}

/** The stored water at the end of each month of the moisture year, against the limit. */
export function drawWaterChart(
  result: Result,
  selectedMonth: number | null,
  options: ChartOptions,
): WaterDrawing {
  if (isDryAllYear(result)) {
    return drawDryYear(result, selectedMonth, options);
  }
  const { width, fontSize, localizer, theme } = options;
  const ticks = getWaterTicks(result, localizer);
  const axisWidth = getAxisWidth(ticks, fontSize);
  const plot = {
    x: axisWidth,
    y: fontSize + 7,
    width: width - axisWidth,
    height: options.plotHeight ?? clampValue(width * 0.38, 116, 150),
  };
  const bottom = plot.y + plot.height;
  const pointsPerGm2 = (plot.height - PLOT_TOP_PADDING) / ticks[ticks.length - 1].value;
  const getY = (amountGm2: number): number => bottom - amountGm2 * pointsPerGm2;

  const months = getMoistureYear(result);
  const barWidth = Math.min((0.66 * plot.width) / months.length, MAX_BAR_WIDTH);
  const bars = months
    .map((month, index) => {
      const height = Math.max(month.accumGm2 * pointsPerGm2, MIN_BAR_HEIGHT);
      const bounds = {
        x: getColumnCentre(plot, index) - barWidth / 2,
        y: bottom - height,
        width: barWidth,
        height,
      };
      return { bounds, phase: getWaterPhase(month) };
    })
    .filter(bar => bar.phase !== 'dry');

  const shapes: Shape[] = [
    ...drawMonthAxis(months, selectedMonth, plot, options),
    ...drawAxis(ticks, getY, plot, options),
    {
      type: 'text',
      text: localizer.getUnit('water'),
      x: 0,
      y: fontSize,
      fontSize,
      fill: theme.colors.secondaryText,
      anchor: 'start',
    },
    ...bars.map(
      ({ bounds, phase }): Shape => ({
        type: 'rect',
        ...bounds,
        radius: Math.min(3, bounds.height / 2),
        fill: getBarColor(phase, theme.colors),
      }),
    ),
    ...drawLimit(result.limitGm2, getY(result.limitGm2), plot, options),
  ];
  return { width, height: bottom + getMonthAxisHeight(fontSize), shapes, plot };
}
