import { clampValue } from '../../calculation/numbers';
import { createIndices, createLine, expandBounds } from '../geometry';
import { mixColors } from '../mixColors';
import type { Bounds, DrawingTheme, Shape } from '../types';
import { drawHatch, type HatchName, type Orientation } from './hatches';
import { getMaterialStyle, type MaterialIdentity } from './materialStyles';
import { PALETTE, type PaletteName } from './palette';

/** The `fade` of a layer that the calculation leaves out. */
export const UNCOUNTED_FADE = 0.58;

const DETAIL_HATCHES: HatchName[] = ['arrows', 'dashes'];
const STUD_SPACING = 96;
const MIN_STUD_WIDTH = 9;
const STUD_STROKE_WIDTH = 0.8;

type MaterialOptions = {
  orientation: Orientation;
  theme: DrawingTheme;
  /** From 0, full colour, to 1, the colour of the surface. */
  fade: number;
  /** The share of the layer that studs take; absent without framing. */
  framingFraction?: number;
  /** Leaves out the hatches that are only noise in a small picture. */
  isThumbnail?: boolean;
};

function getColors(name: PaletteName, { theme, fade }: MaterialOptions): string[] {
  return PALETTE[name][theme.isDark ? 'dark' : 'light'].map(color =>
    mixColors(color, theme.colors.surface, fade),
  );
}

function getStudBounds(bounds: Bounds, orientation: Orientation, framingFraction: number): Bounds[] {
  const length = orientation === 'vertical' ? bounds.height : bounds.width;
  const studCount = Math.max(1, Math.round(length / STUD_SPACING));
  const spacing = length / studCount;
  const studWidth = clampValue(framingFraction * spacing, MIN_STUD_WIDTH, spacing);
  return createIndices(studCount).map(index => {
    const offset = (index + 0.5) * spacing - studWidth / 2;
    return orientation === 'vertical'
      ? { ...bounds, y: bounds.y + offset, height: studWidth }
      : { ...bounds, x: bounds.x + offset, width: studWidth };
  });
}

/** The drafting symbol for timber in section: a rectangle with both diagonals. */
function drawStud(bounds: Bounds, options: MaterialOptions): Shape[] {
  const [fill, stroke] = getColors('stud', options);
  const outline = expandBounds(bounds, -STUD_STROKE_WIDTH / 2);
  const { x, y, width, height } = outline;
  const diagonals = [createLine(x, y, x + width, y + height), createLine(x + width, y, x, y + height)];
  return [
    { type: 'rect', ...outline, fill, stroke, strokeWidth: STUD_STROKE_WIDTH },
    { type: 'path', polylines: diagonals, stroke, strokeWidth: 0.6 },
  ];
}

/** Fills `bounds` with the material's colour, its hatch and any studs. */
export function drawMaterial(material: MaterialIdentity, bounds: Bounds, options: MaterialOptions): Shape[] {
  const { orientation, framingFraction, isThumbnail } = options;
  const [paletteName, hatchName] = getMaterialStyle(material);
  const [fill, hatchColor] = getColors(paletteName, options);
  const studBounds = framingFraction === undefined ? [] : getStudBounds(bounds, orientation, framingFraction);
  return [
    { type: 'rect', ...bounds, fill },
    ...(isThumbnail && DETAIL_HATCHES.includes(hatchName)
      ? []
      : [drawHatch(hatchName, bounds, orientation, hatchColor)]),
    ...studBounds.flatMap(stud => drawStud(stud, options)),
  ];
}
