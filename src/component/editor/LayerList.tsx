import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { moveLayer } from '../../api/store/layerList';
import { getLayerStates, type LayerState } from '../../api/wall/layerStates';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { radius, spacing, useTheme } from '../theme';
import { LayerRow } from './LayerRow';

/** Just longer than a tap, which opens the grip's menu. */
const DRAG_DELAY_MS = 200;
/** A pointer that is already moving when the delay ends still picks the layer up. */
const DRAG_FAIL_OFFSET = 200;

function renderLayer({ item, index }: SortableGridRenderItemInfo<LayerState>): ReactElement {
  return <LayerRow {...item} layerIndex={index} />;
}

function getLayerId({ layer }: LayerState): string {
  return layer.id;
}

/** The open wall's layers, inside first. A drag near an edge scrolls `scrollViewRef`. */
export function LayerList({
  scrollViewRef,
}: {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const layers = useAppSelector(state => selectEditedWall(state).layers);
  const result = useAppSelector(selectAssessment)?.result;
  const layerStates = useMemo(() => getLayerStates(layers, result), [layers, result]);

  if (layers.length === 0) {
    return <NoLayers />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.border, borderColor: colors.border }]}>
      <Sortable.Grid
        data={layerStates}
        keyExtractor={getLayerId}
        renderItem={renderLayer}
        rowGap={1}
        customHandle
        scrollableRef={scrollViewRef}
        dragActivationDelay={DRAG_DELAY_MS}
        dragActivationFailOffset={DRAG_FAIL_OFFSET}
        overDrag="vertical"
        enableActiveItemSnap={false}
        reorderTriggerOrigin="touch"
        activeItemScale={1}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragEnd={({ key, toIndex }) => dispatch(moveLayer(key, toIndex))}
      />
    </View>
  );
}

function NoLayers(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View style={[styles.frame, styles.empty, { borderColor: colors.controlBorder }]}>
      <Text variant="heading" style={styles.emptyText}>
        {t('editor.empty.title')}
      </Text>
      <Text variant="caption" color="secondaryText" style={styles.emptyText}>
        {t('editor.empty.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  empty: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 148,
    padding: spacing.xl,
    borderStyle: 'dashed',
  },
  emptyText: { textAlign: 'center' },
});
