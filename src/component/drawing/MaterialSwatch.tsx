import { memo, type ReactElement } from 'react';
import { drawSwatch, type Swatch } from '../../api/drawing/swatch';
import { useTheme } from '../theme';
import { DrawingView } from './DrawingView';

/** A material's colour and hatch, with square corners. */
export const MaterialSwatch = memo(function MaterialSwatchView(swatch: Swatch): ReactElement {
  return <DrawingView drawing={drawSwatch(swatch, useTheme())} />;
});
