import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { GestureTouchable } from '../common/GestureTouchable';
import { Icon } from '../common/Icon';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { useLocalizer } from '../common/useLocalizer';
import { MIN_TOUCH_SIZE, useTheme } from '../theme';
import { useIsRowInteractive } from './InteractiveRows';
import { LayerButton } from './LayerButton';
import { LayerSummary } from './LayerSummary';
import { useLayerActions } from './useLayerActions';
import { useLayerState } from './useLayerState';
import { WetFaceMarker } from './WetFaceMarker';

type Props = { layerId: string; layerIndex: number };

export function LayerRow({ layerId, layerIndex }: Props): ReactElement {
  const isInteractive = useIsRowInteractive(layerIndex);
  return (
    <View>
      {isInteractive ? (
        <InteractiveRow layerId={layerId} layerIndex={layerIndex} />
      ) : (
        <StaticRow layerId={layerId} />
      )}
      <WetFaceMarker layerId={layerId} />
    </View>
  );
}

/** Looks the same as `InteractiveRow`, which replaces it. Only a tap works meanwhile. */
const StaticRow = memo(function StaticRowView({ layerId }: { layerId: string }): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const layerState = useLayerState(layerId);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => navigation.navigate('Layer', { layerId })}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      {layerState && <LayerSummary layerState={layerState} />}
      <View style={styles.grip}>
        <Icon icon={GripVertical} color="secondaryText" />
      </View>
    </Pressable>
  );
});

/** A row's swipe and drag. Its children read the layer, so an edit of it leaves these gestures alone. */
const InteractiveRow = memo(function InteractiveRowView({ layerId, layerIndex }: Props): ReactElement {
  const { t } = useLocalizer();
  const { deleteWithUndo, showMenu, menuItems } = useLayerActions(layerId, layerIndex);
  return (
    <>
      <SwipeToDelete onDelete={deleteWithUndo}>
        <View style={styles.row}>
          <LayerButton layerId={layerId} layerIndex={layerIndex} menuItems={menuItems} />
          <Sortable.Handle>
            {/* On iOS the handle cancels the inner button's tap. That button serves keyboards and screen readers. */}
            <Sortable.Touchable onTap={showMenu} style={styles.fullHeight}>
              <GestureTouchable
                label={t('editor.layer.menu', { number: layerIndex + 1 })}
                onPress={showMenu}
                style={[styles.grip, styles.fullHeight]}
              >
                <Icon icon={GripVertical} color="secondaryText" />
              </GestureTouchable>
            </Sortable.Touchable>
          </Sortable.Handle>
        </View>
      </SwipeToDelete>
      <DragOutline />
    </>
  );
});

/** Outlines the row while it is dragged, because a shadow does not show in dark mode. */
function DragOutline(): ReactElement {
  const { colors } = useTheme();
  const { activationAnimationProgress } = useItemContext();
  const visibility = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  return <Animated.View style={[styles.outline, { borderColor: colors.accent }, visibility]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fullHeight: { flexGrow: 1 },
  grip: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // The row clips its content, so the focus ring is drawn inside.
    outlineOffset: -3,
  },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 2, pointerEvents: 'none' },
});
