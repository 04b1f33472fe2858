import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectCatalog } from '../../api/store/materials';
import type { LayerState } from '../../api/wall/layerStates';
import { resolveLayer } from '../../api/wall/resolveWall';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MAX_PINNED_FONT_SCALE, spacing } from '../theme';
import { describeLayerRow, type LayerRowTexts } from './describeLayerRow';
import { LayerSection } from './LayerSection';
import { LayerTag } from './LayerTag';
import { MARKER_CLEARANCE } from './WetFaceMarker';

/** A word of this length would break beside the thickness. */
const LONG_WORD = /[^\s-]{16}/;

/** A layer's hatch and texts, as the children of a horizontal container. */
export const LayerSummary = memo(function LayerSummaryView({
  layerState,
}: {
  layerState: LayerState;
}): ReactElement {
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const catalog = useAppSelector(selectCatalog);
  const { layer, isCounted, hasWetInnerFace, hasWetOuterFace, wetRange } = layerState;
  const markerPadding = { paddingVertical: MARKER_CLEARANCE * Math.min(fontScale, MAX_PINNED_FONT_SCALE) };

  return (
    <>
      <LayerSection layer={resolveLayer(layer, catalog)} isCounted={isCounted} wetRange={wetRange} />
      <View style={[styles.details, (hasWetInnerFace || hasWetOuterFace) && markerPadding]}>
        <LayerTexts {...describeLayerRow(layerState, catalog, localizer)} isCounted={isCounted} />
      </View>
    </>
  );
});

function LayerTexts(props: LayerRowTexts & { isCounted: boolean }): ReactElement {
  const { name, figures, thickness, unit, tagKinds, isCounted } = props;
  const isNarrowLayout = useIsNarrowLayout();
  const hasFullWidthName = isNarrowLayout || LONG_WORD.test(name);
  const color = isCounted ? 'text' : 'secondaryText';
  const nameText = (
    <Text variant="heading" color={color} style={styles.name}>
      {name}
    </Text>
  );
  const tags = tagKinds.map(kind => <LayerTag key={kind} kind={kind} />);
  return (
    <>
      {hasFullWidthName && nameText}
      <View style={styles.line}>
        <View style={layoutStyles.fill}>
          {!hasFullWidthName && nameText}
          <Text variant="caption" color="secondaryText">
            {figures}
          </Text>
          {!isNarrowLayout && tags}
        </View>
        <Text variant="heading" color={color}>
          {thickness}
          <Text variant="caption" color="secondaryText">{` ${unit}`}</Text>
        </Text>
      </View>
      {isNarrowLayout && tags}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontSize: 15, lineHeight: 20 },
});
