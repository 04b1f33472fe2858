import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectCatalog } from '../../api/store/materials';
import type { LayerState } from '../../api/wall/layerStates';
import { resolveLayer } from '../../api/wall/resolveWall';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useScaledWidth } from '../common/useScaledWidth';
import { useAppSelector } from '../common/useStore';
import { MAX_PINNED_FONT_SCALE, spacing } from '../theme';
import { describeLayerRow, type LayerRowTexts } from './describeLayerRow';
import { LayerSection } from './LayerSection';
import { LayerTag } from './LayerTag';
import { MARKER_CLEARANCE } from './WetFaceMarker';

/** The part of the editor's width that the gutters, the hatch, the thickness and the grip take. */
const RESERVED_WIDTH = 220;
/** The mean in a word of wide letters, such as "Zellulosedämmung". */
const LETTER_WIDTH = 8.8;

/** False if a word of `name` would break in the column beside the thickness. */
function canFitBesideThickness(name: string, editorWidth: number): boolean {
  return name.split(/[\s-]/).every(word => word.length * LETTER_WIDTH <= editorWidth - RESERVED_WIDTH);
}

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
  const editorWidth = useScaledWidth();
  const color = isCounted ? 'text' : 'secondaryText';
  const nameText = (
    <Text variant="heading" color={color} style={styles.name}>
      {name}
    </Text>
  );
  const figuresText = (
    <Text variant="caption" color="secondaryText" style={styles.figures}>
      {figures}
    </Text>
  );
  const thicknessText = (
    <Text variant="heading" color={color} style={styles.thickness}>
      {thickness}
      <Text variant="caption" color="secondaryText">{` ${unit}`}</Text>
    </Text>
  );
  const tags = tagKinds.map(kind => <LayerTag key={kind} kind={kind} />);

  if (isNarrowLayout || !canFitBesideThickness(name, editorWidth)) {
    return (
      <>
        {nameText}
        <View style={[layoutStyles.wrappingRow, styles.figuresLine]}>
          {figuresText}
          {tags}
          {thicknessText}
        </View>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={layoutStyles.fill}>
        {nameText}
        {figuresText}
        {tags}
      </View>
      {thicknessText}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md, paddingVertical: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figuresLine: { rowGap: 0 },
  name: { fontSize: 15, lineHeight: 20 },
  figures: { flexShrink: 1 },
  thickness: { marginLeft: 'auto' },
});
