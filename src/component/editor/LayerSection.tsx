import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { WallLayer } from '../../api/calculation';
import type { WetRange } from '../../api/wall/layerStates';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { MaterialSwatch } from '../drawing/MaterialSwatch';
import { useTheme } from '../theme';

const WIDTH = 68;
const NARROW_WIDTH = 44;
const TEXT_ONLY_WIDTH = 16;
const MIN_ROW_HEIGHT = 50;
const MAX_ROW_HEIGHT = 220;
const POINTS_PER_MM = 0.25;
const SHEET_HEIGHT = 10;
export const FACE_LINE_WIDTH = 3;

function useSectionWidth(): number {
  const isNarrowLayout = useIsNarrowLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  if (isTextOnlyLayout) {
    return TEXT_ONLY_WIDTH;
  }
  return isNarrowLayout ? NARROW_WIDTH : WIDTH;
}

type Props = { layer: WallLayer; isCounted: boolean; wetRange: WetRange | null };

/** The hatched start of a layer's row. It makes the row taller with the thickness, and grows with its text. */
export function LayerSection({ layer, isCounted, wetRange }: Props): ReactElement {
  const { colors } = useTheme();
  const width = useSectionWidth();
  const minHeight = Math.round(Math.min(MAX_ROW_HEIGHT, MIN_ROW_HEIGHT + layer.thicknessMm * POINTS_PER_MM));
  const [stretchedHeight, setStretchedHeight] = useState(0);

  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers reports a height of 0 in the browser.
    if (layout.height > 0) {
      setStretchedHeight(layout.height > minHeight + 1 ? layout.height : 0);
    }
  }

  return (
    <View style={[styles.section, { width, minHeight }]} onLayout={measureHeight}>
      <View style={styles.swatch}>
        <MaterialSwatch
          materialId={layer.materialId}
          category={layer.category}
          woodBased={layer.woodBased}
          hasFraming={layer.framing !== undefined}
          isFaded={!isCounted}
          width={width}
          height={layer.kind === 'sheet' ? SHEET_HEIGHT : Math.max(minHeight, stretchedHeight)}
        />
      </View>
      {wetRange && (
        <View
          style={[
            styles.wetBand,
            { top: `${wetRange.from * 100}%`, height: `${(wetRange.to - wetRange.from) * 100}%` },
            { borderColor: colors.water, backgroundColor: `${colors.water}40` },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { overflow: 'hidden' },
  swatch: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  wetBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: FACE_LINE_WIDTH / 2,
    borderBottomWidth: FACE_LINE_WIDTH / 2,
  },
});
