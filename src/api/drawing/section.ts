import type { WallLayer } from '../calculation/types';
import { createLine } from './geometry';
import { getLayerSpans, type LayerSpan } from './layerSpans';
import { drawMaterial, UNCOUNTED_FADE } from './material/drawMaterial';
import type { Drawing, DrawingTheme, Shape } from './types';

const MAX_THUMBNAIL_WIDTH = 80;

type LayerOptions = {
  top: number;
  height: number;
  theme: DrawingTheme;
  isThumbnail?: boolean;
  getFade(layerIndex: number): number;
};

/** The hatched layers side by side, with a line at each face. */
export function drawLayers(layers: WallLayer[], spans: LayerSpan[], options: LayerOptions): Shape[] {
  const { top, height, theme, isThumbnail, getFade } = options;
  const materials = layers.flatMap((layer, index) =>
    drawMaterial(
      layer,
      { x: spans[index].x, y: top, width: spans[index].width, height },
      {
        orientation: 'vertical',
        theme,
        isThumbnail,
        fade: getFade(index),
        framingFraction: layer.framing?.areaFraction,
      },
    ),
  );
  const faces = [spans[0].x, ...spans.map(span => span.x + span.width)].map(x =>
    createLine(x, top, x, top + height),
  );
  const stroke = theme.isDark ? theme.colors.surface : theme.colors.text;
  return [
    ...materials,
    { type: 'path', polylines: faces, stroke, strokeWidth: 0.7, opacity: theme.isDark ? 0.8 : 0.24 },
  ];
}

type Section = { layers: WallLayer[]; width: number; height: number; mmPerPoint?: number };

/** A cross-section with the inside at the left. Without layers it is an empty outline. */
export function drawSection({ layers, width, height, mmPerPoint }: Section, theme: DrawingTheme): Drawing {
  if (layers.length === 0) {
    return {
      width,
      height,
      shapes: [{ type: 'rect', x: 0, y: 0, width, height, fill: theme.colors.border }],
    };
  }
  const ventilatedIndex = layers.findIndex(layer => layer.kind === 'ventilatedAir');
  const shapes = drawLayers(layers, getLayerSpans(layers, 0, width, mmPerPoint), {
    top: 0,
    height,
    theme,
    isThumbnail: width < MAX_THUMBNAIL_WIDTH && layers.length > 1,
    getFade: index => (ventilatedIndex >= 0 && index > ventilatedIndex ? UNCOUNTED_FADE : 0),
  });
  return { width, height, shapes };
}
