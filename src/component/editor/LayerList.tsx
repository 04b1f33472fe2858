import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { shallowEqual } from 'react-redux';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { moveLayer } from '../../api/store/layerList';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { radius, spacing, useTheme } from '../theme';
import { InteractiveRowsProvider } from './InteractiveRows';
import { LayerRow } from './LayerRow';
import { FACE_LINE_WIDTH } from './LayerSection';

/** Just longer than a tap, which opens the grip's menu. */
const DRAG_DELAY_MS = 200;
/** A pointer that is already moving when the delay ends still picks the layer up. */
const DRAG_FAIL_OFFSET = 200;

function renderLayer({ item, index }: SortableGridRenderItemInfo<string>): ReactElement {
  return <LayerRow layerId={item} layerIndex={index} />;
}

/** The open wall's layers, inside first. A drag near an edge scrolls `scrollViewRef`. */
export function LayerList({
  scrollViewRef,
}: {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const layerIds = useAppSelector(state => selectEditedWall(state).layers.map(({ id }) => id), shallowEqual);
  // Sortable's auto-scroll runs a callback in every frame from its mounting to the end of the first drag.
  const [hasDragged, setHasDragged] = useState(false);

  if (layerIds.length === 0) {
    return <NoLayers />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.border, borderColor: colors.border }]}>
      <SurfaceMouldMarker />
      <InteractiveRowsProvider rowCount={layerIds.length}>
        <Sortable.Grid
          data={layerIds}
          renderItem={renderLayer}
          rowGap={1}
          customHandle
          scrollableRef={scrollViewRef}
          autoScrollEnabled={hasDragged}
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
          onDragStart={() => setHasDragged(true)}
          onDragEnd={({ key, toIndex }) => dispatch(moveLayer(key, toIndex))}
        />
      </InteractiveRowsProvider>
    </View>
  );
}

/** Marks the room side of the first layer when mould can grow on it. */
function SurfaceMouldMarker(): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const hasSurfaceMould = useAppSelector(state => selectAssessment(state)?.result.mouldOk === false);
  if (!hasSurfaceMould) {
    return null;
  }
  return (
    <View style={[styles.mould, { backgroundColor: colors.riskTint, borderColor: colors.risk }]}>
      <Icon icon={TriangleAlert} color="risk" size={14} />
      <Text variant="captionStrong" color="risk" style={layoutStyles.fill}>
        {t('editor.surfaceMould')}
      </Text>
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
  mould: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderBottomWidth: FACE_LINE_WIDTH,
  },
  empty: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 148,
    padding: spacing.xl,
    borderStyle: 'dashed',
  },
  emptyText: { textAlign: 'center' },
});
