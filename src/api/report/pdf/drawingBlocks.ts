import { getKeyMonth, getMonthProfile } from '../../calculation';
import { getProfileLegend, getWaterLegend, type LegendEntry } from '../../drawing/legend';
import { drawProfileFrame } from '../../drawing/profile/profileFrame';
import { drawProfileLines } from '../../drawing/profile/profileLines';
import { drawSwatch } from '../../drawing/swatch';
import type { ChartOptions, DrawingTheme } from '../../drawing/types';
import { isDryAllYear } from '../../drawing/water/moistureYear';
import { drawWaterChart } from '../../drawing/water/waterChart';
import type { Assessment } from '../../wall/assessment';
import type { Table } from '../types';
import {
  type Block,
  COLUMN_GAP,
  createIndentedBlock,
  scaleDrawing,
  stackBlocks,
  translateShapes,
} from './blocks';
import { createHeading, createParagraph, TEXT_STYLES } from './paragraph';
import { createTableBlocks } from './table';
import type { Layout } from './types';

/** Drawings are laid out at screen size and reduced, which gives finer hatches and lines in print. */
export const PRINT_SCALE = 0.62;

const CHART_FONT_SIZE = 12;
const PLOT_HEIGHT = 175;
const PROFILE_WIDTH_SHARE = 0.56;
const SWATCH_SIZE = { width: 32, height: 19 };

export function getPrintTheme({ colors }: Layout): DrawingTheme {
  return { isDark: false, colors };
}

function getChartOptions(layout: Layout): ChartOptions {
  const { width, localizer } = layout;
  return {
    width: width / PRINT_SCALE,
    plotHeight: PLOT_HEIGHT,
    fontSize: CHART_FONT_SIZE,
    theme: getPrintTheme(layout),
    localizer,
  };
}

function createLegend(entries: LegendEntry[], layout: Layout): Block {
  let x = 0;
  const shapes = entries.flatMap(({ label, symbol }) => {
    const labelX = x + symbol.width * PRINT_SCALE + 4;
    const entryShapes = [
      ...translateShapes(scaleDrawing(symbol, PRINT_SCALE).shapes, x, 2),
      ...translateShapes(createParagraph(label, TEXT_STYLES.caption, layout).shapes, labelX, 0),
    ];
    x = labelX + layout.measureText(label, TEXT_STYLES.caption.fontSize) + 12;
    return entryShapes;
  });
  return { height: 10, shapes, spaceBefore: 3 };
}

function createProfileFigure(assessment: Assessment, layout: Layout): Block {
  const { localizer, colors } = layout;
  const month = getKeyMonth(assessment.result);
  const profile = getMonthProfile(assessment.input, assessment.result, month);
  const frame = drawProfileFrame(assessment, [profile], getChartOptions(layout));
  const title = localizer.t('drawing.pdf.profile', {
    month: localizer.formatMonth(month),
    unit: localizer.getUnit('temperature'),
  });
  return stackBlocks([
    createHeading(title, layout),
    scaleDrawing({ ...frame, shapes: [...frame.shapes, ...drawProfileLines(frame, profile)] }, PRINT_SCALE),
    createLegend(getProfileLegend(localizer, colors), layout),
  ]);
}

function createWaterChart({ result }: Assessment, layout: Layout): Block {
  return scaleDrawing(drawWaterChart(result, null, getChartOptions(layout)), PRINT_SCALE);
}

/** The key month's profile beside the water chart, or above the low chart of a dry wall. */
export function createCharts(assessment: Assessment, layout: Layout): Block {
  const { localizer, colors } = layout;
  const heading = createHeading(localizer.t('drawing.pdf.water'), layout);
  const leftLayout = { ...layout, width: layout.width * PROFILE_WIDTH_SHARE };
  const indent = leftLayout.width + COLUMN_GAP;

  if (isDryAllYear(assessment.result)) {
    const caption = stackBlocks([
      heading,
      createParagraph(localizer.t('drawing.dryAllYear'), TEXT_STYLES.body, leftLayout),
    ]);
    const dryRow = createIndentedBlock(caption, indent, layout, content =>
      createWaterChart(assessment, content),
    );
    return stackBlocks([createProfileFigure(assessment, layout), { ...dryRow, spaceBefore: 10 }]);
  }
  return createIndentedBlock(createProfileFigure(assessment, leftLayout), indent, layout, content =>
    stackBlocks([
      heading,
      createWaterChart(assessment, content),
      createLegend(getWaterLegend(localizer, colors), content),
    ]),
  );
}

/** The layer table, with each material's swatch as the key to the drawing. */
export function createLayerBlocks(layerTable: Table, { input, result }: Assessment, layout: Layout): Block[] {
  const swatches = input.layers.map((layer, index) => {
    const swatch = {
      ...layer,
      ...SWATCH_SIZE,
      hasFraming: layer.framing !== undefined,
      isFaded: index >= result.countedLayerCount,
    };
    return scaleDrawing(drawSwatch(swatch, getPrintTheme(layout)), PRINT_SCALE);
  });
  return createTableBlocks(layerTable, layout, swatches);
}
