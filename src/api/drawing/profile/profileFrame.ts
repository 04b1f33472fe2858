import { getMonthProfile } from '../../calculation';
import { clampValue } from '../../calculation/numbers';
import type { MonthProfile, Result } from '../../calculation/types';
import type { Assessment } from '../../wall/assessment';
import { drawAxis, getAxisWidth, getTickStep, getTickValues, type Tick } from '../axis';
import { getLayerSpans, type LayerSpan } from '../layerSpans';
import { UNCOUNTED_FADE } from '../material/drawMaterial';
import { drawLayers } from '../section';
import { estimateTextWidth } from '../textMetrics';
import type { Bounds, ChartOptions, Drawing, Shape } from '../types';
import { drawLayerNumbers } from './layerNumbers';

/** The part of the profile drawing that is the same in every month: section, axis and labels. */
export type ProfileFrame = Drawing & {
  options: ChartOptions;
  result: Result;
  plot: Bounds;
  /** The layers that the calculation counts. */
  countedSpans: LayerSpan[];
  getY(tempC: number): number;
};

const MAX_TICK_STEP_COUNT = 6;
const MIN_RANGE_K = 10;
const PLOT_PADDING = 12;
/** The layers are toned down so that the lines stand out. */
const LAYER_FADE = { light: 0.33, dark: 0.55 };

/** January first. */
export function getYearProfiles({ input, result }: Assessment): MonthProfile[] {
  return result.months.map(({ month }) => getMonthProfile(input, result, month));
}

function getStates(profiles: MonthProfile[]): MonthProfile['indoorAir'][] {
  return profiles.flatMap(profile => [profile.indoorAir, profile.outdoorAir, ...profile.points]);
}

/** The temperatures at the bottom and the top of a plot that holds the lines of every month. */
function getAxisRange(
  profiles: MonthProfile[],
  plotHeight: number,
  fontSize: number,
): { bottomC: number; topC: number } {
  const minC = Math.min(...getStates(profiles).map(state => state.dewPointC));
  const getKelvinPerPoint = (shownProfiles: MonthProfile[], topPadding: number): number => {
    const maxC = Math.max(minC + MIN_RANGE_K, ...getStates(shownProfiles).map(state => state.tempC));
    return (maxC - minC) / (plotHeight - topPadding - PLOT_PADDING);
  };
  // Above the lines of a wet month, a strip stays free for the condensation label.
  const wetProfiles = profiles.filter(profile => profile.wetPoints.length > 0);
  const kelvinPerPoint = Math.max(
    getKelvinPerPoint(profiles, PLOT_PADDING),
    getKelvinPerPoint(wetProfiles, 2 * fontSize + PLOT_PADDING),
  );
  const bottomC = minC - PLOT_PADDING * kelvinPerPoint;
  return { bottomC, topC: bottomC + plotHeight * kelvinPerPoint };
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

/** The temperature axis holds all of `profiles`, so it keeps still when the month changes. */
export function drawProfileFrame(
  { input, result }: Assessment,
  profiles: MonthProfile[],
  options: ChartOptions,
): ProfileFrame {
  const { width, fontSize, theme } = options;
  const plotHeight = options.plotHeight ?? clampValue(width * 0.62, 190, 250);
  const { bottomC, topC } = getAxisRange(profiles, plotHeight, fontSize);
  const ticks = getTemperatureTicks(bottomC, topC, options);
  const axisWidth = getAxisWidth(ticks, fontSize);
  const plot = { x: axisWidth, y: fontSize + 7, width: width - axisWidth, height: plotHeight };
  const getY = (tempC: number): number => plot.y + (plotHeight * (topC - tempC)) / (topC - bottomC);

  const airWidth = clampValue(width * 0.07, 18, 40);
  const sectionRight = width - airWidth;
  const spans = getLayerSpans(input.layers, plot.x + airWidth, plot.width - 2 * airWidth);
  const countedFade = LAYER_FADE[theme.isDark ? 'dark' : 'light'];
  const uncountedFade = countedFade + (1 - countedFade) * UNCOUNTED_FADE;
  const getFade = (index: number): number => (index < result.countedLayerCount ? countedFade : uncountedFade);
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
    result,
    plot,
    countedSpans: spans.slice(0, result.countedLayerCount),
    getY,
  };
}
