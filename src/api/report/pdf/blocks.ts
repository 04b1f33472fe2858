import type { Drawing, Point, Shape } from '../../drawing/types';
import type { Layout } from './types';

/** A part of the document that is never split across pages. Its shapes are relative to its top left corner. */
export type Block = {
  height: number;
  shapes: Shape[];
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  /** Keeps the block on the same page as the next one. */
  keepWithNext?: boolean;
  /** Forces a page break before the block. */
  startsPage?: boolean;
  /** Printed above the block when it starts a page. */
  continuationHeader?: Block;
};

export const SECTION_GAP = 12;
export const COLUMN_GAP = 20;

function transformShape(shape: Shape, offsetX: number, offsetY: number, scale: number): Shape {
  const transformPoint = (point: Point): Point => [offsetX + point[0] * scale, offsetY + point[1] * scale];
  if (shape.type === 'path') {
    return {
      ...shape,
      polylines: shape.polylines.map(polyline => polyline.map(transformPoint)),
      strokeWidth: (shape.strokeWidth ?? 1) * scale,
      dash: shape.dash?.map(length => length * scale),
    };
  }
  const [x, y] = transformPoint([shape.x, shape.y]);
  if (shape.type === 'text') {
    return { ...shape, x, y, fontSize: shape.fontSize * scale };
  }
  const scaled = { x, y, radius: (shape.radius ?? 0) * scale, strokeWidth: (shape.strokeWidth ?? 1) * scale };
  return shape.type === 'rect'
    ? { ...shape, ...scaled, width: shape.width * scale, height: shape.height * scale }
    : { ...shape, ...scaled };
}

export function translateShapes(shapes: Shape[], offsetX: number, offsetY: number): Shape[] {
  return shapes.map(shape => transformShape(shape, offsetX, offsetY, 1));
}

export function scaleDrawing({ height, shapes }: Drawing, scale: number): Block {
  return { height: height * scale, shapes: shapes.map(shape => transformShape(shape, 0, 0, scale)) };
}

/** Joins `blocks` from top to bottom. The result takes over the space before the first. */
export function stackBlocks(blocks: Block[]): Block {
  let height = 0;
  const shapes = blocks.flatMap((block, index) => {
    const top = height + (index === 0 ? 0 : block.spaceBefore ?? 0);
    height = top + block.height;
    return translateShapes(block.shapes, 0, top);
  });
  return { height, shapes, spaceBefore: blocks[0]?.spaceBefore };
}

/** Lays `items` out side by side, in columns of equal width. */
export function createColumns<Item>(
  items: Item[],
  layout: Layout,
  createColumn: (item: Item, columnLayout: Layout, index: number) => Block,
  gap = COLUMN_GAP,
): Block {
  const width = (layout.width - gap * (items.length - 1)) / items.length;
  const columns = items.map((item, index) => createColumn(item, { ...layout, width }, index));
  return {
    height: Math.max(...columns.map(column => column.height)),
    shapes: columns.flatMap((column, index) => translateShapes(column.shapes, index * (width + gap), 0)),
    spaceBefore: SECTION_GAP,
  };
}

/** `marker` at the left, and beside it the block that `createContent` lays out in the remaining width. */
export function createIndentedBlock(
  marker: Block,
  indent: number,
  layout: Layout,
  createContent: (contentLayout: Layout) => Block,
): Block {
  const content = createContent({ ...layout, width: layout.width - indent });
  return {
    ...content,
    height: Math.max(marker.height, content.height),
    shapes: [...marker.shapes, ...translateShapes(content.shapes, indent, 0)],
  };
}

export function createRule(width: number, y: number, fill: string, thickness = 0.5): Shape {
  return { type: 'rect', x: 0, y: y - thickness / 2, width, height: thickness, fill };
}
