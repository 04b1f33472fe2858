import type { Localizer } from '../i18n/types';
import { createLine } from './geometry';
import { drawSeriesLine } from './profile/profileLines';
import type { Drawing, DrawingColors, Shape } from './types';
import { getBarColor } from './water/waterChart';

export type LegendEntry = { label: string; symbol: Drawing };

const SYMBOL_HEIGHT = 10;
const LINE_SYMBOL_WIDTH = 17;

function createEntry(label: string, width: number, shape: Shape): LegendEntry {
  return { label, symbol: { width, height: SYMBOL_HEIGHT, shapes: [shape] } };
}

function createSquareEntry(label: string, fill: string): LegendEntry {
  const size = SYMBOL_HEIGHT;
  return createEntry(label, size, { type: 'rect', x: 0, y: 0, width: size, height: size, radius: 2.5, fill });
}

export function getProfileLegend({ t }: Localizer, colors: DrawingColors): LegendEntry[] {
  const line = createLine(2, SYMBOL_HEIGHT / 2, LINE_SYMBOL_WIDTH - 2, SYMBOL_HEIGHT / 2);
  return [
    createEntry(t('drawing.temperature'), LINE_SYMBOL_WIDTH, drawSeriesLine('tempC', line, colors)),
    createEntry(t('drawing.dewPoint'), LINE_SYMBOL_WIDTH, drawSeriesLine('dewPointC', line, colors)),
  ];
}

export function getWaterLegend({ t }: Localizer, colors: DrawingColors): LegendEntry[] {
  return [
    createSquareEntry(t('drawing.collecting'), getBarColor('collecting', colors)),
    createSquareEntry(t('drawing.drying'), getBarColor('drying', colors)),
  ];
}
