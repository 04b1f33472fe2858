import { getMonthProfile } from '../../calculation';
import type { MonthProfile } from '../../calculation/types';
import type { Assessment } from '../../wall/assessment';
import { drawAxis, getAxisWidth, getTickStep, getTickValues, type Tick } from '../axis';
import { clampValue } from '../geometry';
import { getLayerSpans, type LayerSpan } from '../layerSpans';
import { UNCOUNTED_FADE } from '../material/drawMaterial';
import { drawLayers } from '../section';
import { estimateTextWidth } from '../textMetrics';
import type { Bounds, ChartOptions, Drawing, Shape } from '../types';
import { drawLayerNumbers } from './layerNumbers';

/** The part of the profile drawing that is the same in every month: section, axis and labels. */
export type ProfileFrame = Drawing & {
  options: ChartOptions;
  plot: Bounds;
  /** The layers that the calculation counts. */
  countedSpans: LayerSpan[];
  getY(tempC: number): number;
};

const MAX_TICK_STEP_COUNT = 6;
const BOTTOM_PADDING = 10;
/** The layers are toned down so that the lines stand out. */
const LAYER_FADE = { light: 0.22, dark: 0.3 };

/** January first. */
export function getYearProfiles({ input, result }: Assessment): MonthProfile[] {
  return result.months.map(({ month }) => getMonthProfile(input, result, month));
}

/** From the lowest dew point to the highest temperature of the year. */
function getTemperatureRange(profiles: MonthProfile[]): { minC: number; maxC: number } {
  const states = profiles.flatMap(profile => [profile.indoorAir, profile.outdoorAir, ...profile.points]);
  const minC = Math.min(...states.map(state => state.dewPointC));
  return { minC, maxC: Math.max(minC + 10, ...states.map(state => state.tempC)) };
}

function getTemperatureTicks(minC: number, maxC: number, { localizer }: ChartOptions): Tick[] {
  const [min, max] = [minC, maxC].map(tempC => localizer.toDisplayValue('temperature', tempC));
  return getTickValues(min, max, getTickStep(max - min, MAX_TICK_STEP_COUNT)).map(displayValue => ({
    value: localizer.fromDisplayValue('temperature', displayValue),
    label: `${localizer.formatValue('count', displayValue)}°`,
  }));
}

function drawSideLabels(plot: Bounds, { fontSize, localizer, theme }: ChartOptions): Shape[] {
  const label = { type: 'text', y: fontSize, fontSize, fill: theme.colors.secondaryText } as const;
  return [
    { ...label, text: localizer.t('drawing.inside'), x: plot.x, anchor: 'start' },
    { ...label, text: localizer.t('drawing.outside'), x: plot.x + plot.width, anchor: 'end' },
  ];
}

/** A bracket from `left` to `right` with its label below it. */
function drawUncountedLabel(left: number, right: number, top: number, options: ChartOptions): Shape[] {
  const { width, fontSize, localizer, theme } = options;
  const text = localizer.t('drawing.notCounted');
  return [
    {
      type: 'path',
      polylines: [
        [
          [left, top + 1],
          [left, top + 4],
          [right, top + 4],
          [right, top + 1],
        ],
      ],
      stroke: theme.colors.controlBorder,
      strokeWidth: 0.8,
    },
    {
      type: 'text',
      text,
      x: Math.min((left + right) / 2, width - estimateTextWidth(text, fontSize) / 2),
      y: top + 6 + fontSize,
      fontSize,
      fill: theme.colors.secondaryText,
      anchor: 'middle',
    },
  ];
}

/** `profiles` are those of all twelve months, which share one temperature axis. */
export function drawProfileFrame(
  { input, result }: Assessment,
  profiles: MonthProfile[],
  options: ChartOptions,
): ProfileFrame {
  const { width, fontSize, theme } = options;
  const plotHeight = clampValue(width * 0.62, 190, 250);
  // The strip above the highest temperature is always free for the condensation label.
  const topPadding = 2 * fontSize + 10;
  const { minC, maxC } = getTemperatureRange(profiles);
  const pointsPerKelvin = (plotHeight - topPadding - BOTTOM_PADDING) / (maxC - minC);
  const ticks = getTemperatureTicks(
    minC - 3 / pointsPerKelvin,
    maxC + (topPadding - fontSize) / pointsPerKelvin,
    options,
  );
  const axisWidth = getAxisWidth(ticks, fontSize);
  const plot = { x: axisWidth, y: fontSize + 7, width: width - axisWidth, height: plotHeight };
  const getY = (tempC: number): number => plot.y + topPadding + (maxC - tempC) * pointsPerKelvin;

  const airWidth = clampValue(width * 0.07, 18, 40);
  const sectionRight = width - airWidth;
  const spans = getLayerSpans(input.layers, plot.x + airWidth, plot.width - 2 * airWidth);
  const countedFade = LAYER_FADE[theme.isDark ? 'dark' : 'light'];
  const getFade = (index: number): number =>
    index < result.countedLayerCount ? countedFade : UNCOUNTED_FADE;
  const numbers = drawLayerNumbers(spans, plot.y + plot.height, options);
  const hasUncountedLayers = result.countedLayerCount < spans.length;

  return {
    width,
    height: numbers.bottom + (hasUncountedLayers ? fontSize + 10 : 0),
    shapes: [
      ...drawLayers(input.layers, spans, { top: plot.y, height: plot.height, theme, getFade }),
      ...drawAxis(ticks, getY, plot, options),
      ...drawSideLabels(plot, options),
      ...numbers.shapes,
      ...(hasUncountedLayers
        ? drawUncountedLabel(spans[result.countedLayerCount].x, sectionRight, numbers.bottom, options)
        : []),
    ],
    options,
    plot,
    countedSpans: spans.slice(0, result.countedLayerCount),
    getY,
  };
}
