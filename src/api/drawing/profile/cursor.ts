import type { ProfilePoint } from '../../calculation';
import { clampValue } from '../../calculation/numbers';
import { SEPARATOR } from '../../report/formatFigures';
import { createLine } from '../geometry';
import { getXAtDepth } from '../layerSpans';
import type { Shape } from '../types';
import { drawPill, getPillWidth } from './labelPill';
import type { ProfileFrame } from './profileFrame';
import { drawMarker } from './profileLines';

/** Between the cursor's label and the plot. */
const LABEL_GAP = 1;

/** Replaces the side labels above the plot, where it shows even when the readout is scrolled out of view. */
function drawCursorLabel({ plot, options }: ProfileFrame, x: number, point: ProfilePoint): Shape[] {
  const { localizer, fontSize, theme } = options;
  const text =
    localizer.formatQuantity('temperature', point.tempC, 1) +
    SEPARATOR +
    localizer.formatQuantity('percentage', point.rh);
  const width = getPillWidth(text, fontSize);
  const row = { x: plot.x, y: 0, width: plot.width, height: plot.y - LABEL_GAP };
  const pill = { ...row, x: clampValue(x - width / 2, row.x, row.x + row.width - width), width };
  return [
    { type: 'rect', ...row, fill: theme.colors.surface },
    ...drawPill({ text, fill: theme.colors.text, textFill: theme.colors.surface }, pill, fontSize),
  ];
}

/** Adds a cursor at the depth that the user is reading. Its line passes behind the condensation label. */
export function addCursor(lineShapes: Shape[], frame: ProfileFrame, point: ProfilePoint): Shape[] {
  const { colors } = frame.options.theme;
  const x = getXAtDepth(frame.countedSpans, point.depthMm);
  const line = createLine(x, frame.plot.y - LABEL_GAP, x, frame.plot.y + frame.plot.height);
  return [
    { type: 'path', polylines: [line], stroke: colors.text, strokeWidth: 1.2 },
    ...lineShapes,
    drawMarker([x, frame.getY(point.dewPointC)], 4.5, colors.water, colors),
    drawMarker([x, frame.getY(point.tempC)], 4.5, colors.temperature, colors),
    ...drawCursorLabel(frame, x, point),
  ];
}
