import { getProfilePointAt, type MonthProfile } from '../../calculation';
import { getXAtDepth } from '../layerSpans';
import type { Bounds, DrawingColors, PathShape, Point, Polyline, Shape } from '../types';
import { drawLabelPills, type Label } from './labelPill';
import type { ProfileFrame } from './profileFrame';
import { findMainWetPoint, getWetZones, type WetPoint } from './wetZones';

type ProfileSeries = 'tempC' | 'dewPointC';

/** The width over which a line passes from the air's value to the surface's. */
const BOUNDARY_LAYER_WIDTH = 7;
const WET_BAND_MARGIN = 3;
const LINE_END_INSET = 1.5;
const MAX_LABEL_COUNT = 3;

export function drawSeriesLine(series: ProfileSeries, polyline: Polyline, colors: DrawingColors): PathShape {
  const path = { type: 'path' as const, polylines: [polyline] };
  return series === 'tempC'
    ? { ...path, stroke: colors.temperature, strokeWidth: 2.5 }
    : { ...path, stroke: colors.water, strokeWidth: 2, dash: [4, 5] };
}

function getPosition(frame: ProfileFrame, depthMm: number, tempC: number): Point {
  return [getXAtDepth(frame.countedSpans, depthMm), frame.getY(tempC)];
}

/** From the room air through the counted layers to the outdoor air. */
function getSeriesPolyline(frame: ProfileFrame, profile: MonthProfile, series: ProfileSeries): Polyline {
  const { plot, getY } = frame;
  const points = profile.points.map(point => getPosition(frame, point.depthMm, point[series]));
  const [indoorY, outdoorY] = [getY(profile.indoorAir[series]), getY(profile.outdoorAir[series])];
  return [
    [plot.x + LINE_END_INSET, indoorY],
    [points[0][0] - BOUNDARY_LAYER_WIDTH, indoorY],
    ...points,
    [points[points.length - 1][0] + BOUNDARY_LAYER_WIDTH, outdoorY],
    [plot.x + plot.width - LINE_END_INSET, outdoorY],
  ];
}

function getWetBand({ plot, countedSpans }: ProfileFrame, zone: WetPoint[]): Bounds {
  const left = getXAtDepth(countedSpans, zone[0].depthMm) - WET_BAND_MARGIN;
  const right = getXAtDepth(countedSpans, zone[zone.length - 1].depthMm) + WET_BAND_MARGIN;
  return { x: left, y: plot.y, width: right - left, height: plot.height };
}

export function drawMarker([x, y]: Point, radius: number, fill: string, colors: DrawingColors): Shape {
  return { type: 'circle', x, y, radius, fill, stroke: colors.surface, strokeWidth: 1.8 };
}

/**
 * Mould on the inner surface, and summer mould inside the layers. The label gives no temperature: the
 * mould check uses a higher surface resistance than the drawn line, so its surface is colder.
 */
function createMouldLabels(frame: ProfileFrame, profile: MonthProfile): Label[] {
  const { months, summerMould } = frame.result;
  const { localizer, theme } = frame.options;
  const depthsMm = [
    ...(months[profile.month - 1].hasSurfaceMould ? [0] : []),
    ...(summerMould?.months.includes(profile.month) ? [summerMould.depthMm] : []),
  ];
  return depthsMm.map(depthMm => ({
    text: localizer.t('drawing.mouldRisk'),
    anchor: getPosition(frame, depthMm, getProfilePointAt(profile, depthMm).tempC),
    fill: theme.colors.risk,
    textFill: theme.colors.surface,
  }));
}

/** The main wet point comes first, with a sentence. Each other zone has only its temperature. */
function createWaterLabels(frame: ProfileFrame, profile: MonthProfile, zones: WetPoint[][]): Label[] {
  const { localizer, theme } = frame.options;
  const mainPoint = findMainWetPoint(profile.wetPoints);
  return zones
    .map(zone => findMainWetPoint(zone) ?? zone[0])
    .sort((a, b) => Number(b === mainPoint) - Number(a === mainPoint))
    .map(point => {
      const temperature = localizer.formatQuantity('temperature', point.tempC);
      const key = point.isCondensing ? 'drawing.condensesAt' : 'drawing.driesAt';
      return {
        text: point === mainPoint ? localizer.t(key, { temperature }) : temperature,
        anchor: getPosition(frame, point.depthMm, point.tempC),
        fill: theme.colors.water,
        textFill: theme.colors.onWater,
      };
    });
}

/** One month's temperature and dew point with its mould and water, to be painted over the frame. */
export function drawProfileLines(frame: ProfileFrame, profile: MonthProfile): Shape[] {
  const { colors } = frame.options.theme;
  const temperatureLine = getSeriesPolyline(frame, profile, 'tempC');
  const dewPointLine = getSeriesPolyline(frame, profile, 'dewPointC');
  const lines = [temperatureLine, dewPointLine];
  const lineShapes: Shape[] = [
    { type: 'path', polylines: lines, stroke: colors.surface, strokeWidth: 5.5, opacity: 0.7 },
    drawSeriesLine('tempC', temperatureLine, colors),
    drawSeriesLine('dewPointC', dewPointLine, colors),
  ];
  const zones = getWetZones(profile);
  const bands = zones.map(zone => getWetBand(frame, zone));
  const labels = [...createMouldLabels(frame, profile), ...createWaterLabels(frame, profile, zones)];
  const { leaders, pills } = drawLabelPills(
    labels.slice(0, MAX_LABEL_COUNT),
    frame.plot,
    { lines, bands },
    frame.options,
  );
  return [
    ...bands.map((band): Shape => ({ type: 'rect', ...band, fill: colors.water, opacity: 0.5 })),
    ...lineShapes,
    ...leaders,
    ...labels.map(({ anchor, fill }) => drawMarker(anchor, 5.5, fill, colors)),
    ...pills,
  ];
}
