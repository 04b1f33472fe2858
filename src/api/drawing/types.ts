import type { Localizer } from '../i18n/types';

/** x grows to the right and y downwards, in points. */
export type Point = readonly [x: number, y: number];
export type Polyline = Point[];
export type Bounds = { x: number; y: number; width: number; height: number };

/** Colours are `#RRGGBB`. An absent `fill` or `stroke` is not painted. */
export type Paint = { fill?: string; stroke?: string; strokeWidth?: number; opacity?: number };

/** Stroked with round caps and joins. `dash` is the length of a dash and of a gap. */
export type PathShape = Omit<Paint, 'fill'> & { type: 'path'; polylines: Polyline[]; dash?: number[] };
type RectShape = Paint & Bounds & { type: 'rect'; radius?: number };
type CircleShape = Paint & { type: 'circle'; x: number; y: number; radius: number };

/** One line of text. `y` is its baseline. */
export type TextShape = {
  type: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fill: string;
  anchor: 'start' | 'middle' | 'end';
  isStrong?: boolean;
};

export type Shape = PathShape | RectShape | CircleShape | TextShape;

/** A display list in painting order. The screen renders it as SVG, and the PDF as vector graphics. */
export type Drawing = { width: number; height: number; shapes: Shape[] };

export type DrawingColors = Record<
  | 'surface'
  | 'border'
  | 'controlBorder'
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'onAccent'
  | 'accentTint'
  | 'safe'
  | 'safeTint'
  | 'risk'
  | 'water'
  | 'onWater'
  | 'temperature',
  string
>;

export type DrawingTheme = { isDark: boolean; colors: DrawingColors };

/** What a drawing with labels needs besides its data. */
export type ChartOptions = {
  width: number;
  /** By default it follows from `width`. */
  plotHeight?: number;
  fontSize: number;
  theme: DrawingTheme;
  localizer: Localizer;
};
