import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import type { Drawing, Polyline, Shape } from '../../api/drawing/types';
import { fonts } from '../theme';

function formatCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPathData(polylines: Polyline[]): string {
  return polylines
    .map(
      polyline =>
        `M${polyline.map(point => `${formatCoordinate(point[0])} ${formatCoordinate(point[1])}`).join('L')}`,
    )
    .join('');
}

function ShapeView({ shape }: { shape: Shape }): ReactElement {
  if (shape.type === 'text') {
    return (
      <Text
        x={shape.x}
        y={shape.y}
        fill={shape.fill}
        fontFamily={shape.isStrong ? fonts.semiBold : fonts.regular}
        // On iOS, react-native-svg picks the weight from the family again, and defaults to regular.
        fontWeight={shape.isStrong && Platform.OS === 'ios' ? '600' : undefined}
        fontSize={shape.fontSize}
        textAnchor={shape.anchor}
      >
        {shape.text}
      </Text>
    );
  }
  const paint = { stroke: shape.stroke, strokeWidth: shape.strokeWidth, opacity: shape.opacity };
  switch (shape.type) {
    case 'path':
      return (
        <Path
          {...paint}
          d={formatPathData(shape.polylines)}
          fill="none"
          strokeDasharray={shape.dash}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case 'rect':
      return (
        <Rect
          {...paint}
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          fill={shape.fill ?? 'none'}
        />
      );
    case 'circle':
      return <Circle {...paint} cx={shape.x} cy={shape.y} r={shape.radius} fill={shape.fill ?? 'none'} />;
  }
}

const MemoisedShapeView = memo(ShapeView);

/** Renders a display list. It is hidden from screen readers: the caller describes it. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <Svg width={drawing.width} height={drawing.height} aria-hidden>
      {drawing.shapes.map((shape, index) => (
        <MemoisedShapeView key={index} shape={shape} />
      ))}
    </Svg>
  );
}
