import { drawMaterial, UNCOUNTED_FADE } from './material/drawMaterial';
import type { MaterialIdentity } from './material/materialStyles';
import type { Drawing, DrawingTheme } from './types';

const TYPICAL_FRAMING_FRACTION = 0.16;

export type Swatch = MaterialIdentity & {
  hasFraming?: boolean;
  width: number;
  height: number;
  isFaded?: boolean;
};

/** A sample of one material, lying horizontally. */
export function drawSwatch(swatch: Swatch, theme: DrawingTheme): Drawing {
  const { width, height, hasFraming, isFaded } = swatch;
  const shapes = drawMaterial(
    swatch,
    { x: 0, y: 0, width, height },
    {
      orientation: 'horizontal',
      theme,
      fade: isFaded ? UNCOUNTED_FADE : 0,
      framingFraction: hasFraming ? TYPICAL_FRAMING_FRACTION : undefined,
    },
  );
  return { width, height, shapes };
}
