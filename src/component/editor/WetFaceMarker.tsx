import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import { selectLayerState } from '../../api/store/layerList';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { FACE_LINE_WIDTH } from './LayerSection';

/** The vertical padding of a row that touches the marker, at a font scale of 1. */
export const MARKER_CLEARANCE = 11;

const HEIGHT = 40;

/**
 * A labelled line on the layer's inner face when water collects there. The outer row draws it, because
 * that row lies above the inner one. Screen readers get it from the inner row's label.
 */
export function WetFaceMarker({ layerId }: { layerId: string }): ReactElement | null {
  const isWet = useAppSelector(state => selectLayerState(state, layerId)?.hasWetInnerFace);
  return isWet ? <LabelledLine /> : null;
}

function LabelledLine(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { activeItemKey } = useItemContext();
  // A drag reorders the rows before the wall is assessed again, so the line would mark the wrong face.
  const visibility = useAnimatedStyle(() => ({ opacity: activeItemKey.value === null ? 1 : 0 }));
  const fill = { backgroundColor: colors.water };
  return (
    <Animated.View aria-hidden style={[styles.marker, visibility]}>
      <View style={[styles.line, styles.lineStart, fill]} />
      <View style={[styles.pill, fill]}>
        <Icon icon={Droplet} color="onWater" size={12} />
        <Text
          variant="captionStrong"
          color="onWater"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.label}
        >
          {t('editor.layer.wetFace')}
        </Text>
      </View>
      <View style={[styles.line, styles.lineEnd, fill]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -HEIGHT / 2,
    left: 0,
    right: 0,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { height: FACE_LINE_WIDTH },
  lineStart: { flexGrow: 1 },
  lineEnd: { width: MIN_TOUCH_SIZE },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 19 },
});
