import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { describeLayerFigures } from '../../api/report';
import { selectLayerState } from '../../api/store/layerList';
import { selectCatalog } from '../../api/store/materials';
import type { LayerState } from '../../api/wall/layerStates';
import { resolveLayer } from '../../api/wall/resolveWall';
import { GestureTouchable } from '../common/GestureTouchable';
import { getAccessibilityActionProps, type MenuItem } from '../common/getAccessibilityActionProps';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MAX_PINNED_FONT_SCALE, spacing } from '../theme';
import { LayerSection } from './LayerSection';
import { LayerTag, type LayerTagKind } from './LayerTag';
import { MARKER_CLEARANCE } from './WetFaceMarker';

/** A word of this length would break beside the thickness. */
const LONG_WORD = /[^\s-]{16}/;

type RowProps = { layerIndex: number; menuItems: MenuItem[] };

function isSameState(first?: LayerState, second?: LayerState): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function getTagKinds({ layer, isCounted, wetRange }: LayerState): LayerTagKind[] {
  const kinds = [layer.fixType && 'addedByFix', !isCounted && 'notCounted', wetRange && 'wetCore'] as const;
  return kinds.filter(kind => typeof kind === 'string');
}

/** The part of a row that shows the layer and opens its sheet. */
export function LayerButton({ layerId, ...rowProps }: RowProps & { layerId: string }): ReactElement | null {
  const layerState = useAppSelector(state => selectLayerState(state, layerId), isSameState);
  return layerState ? <LayerSummary layerState={layerState} {...rowProps} /> : null;
}

const LayerSummary = memo(function LayerSummaryView({
  layerState,
  layerIndex,
  menuItems,
}: RowProps & { layerState: LayerState }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const catalog = useAppSelector(selectCatalog);
  const { t, language, formatQuantity } = localizer;
  const { layer, isCounted, hasWetInnerFace, hasWetOuterFace, wetRange } = layerState;

  const name = getShortMaterialName(getMaterial(catalog, layer.materialId), language);
  const figures = describeLayerFigures(layer, catalog, localizer);
  const tagKinds = getTagKinds(layerState);
  // Voice control matches the visible text, so the label keeps its words and their order.
  const spokenParts = [
    t('editor.layer.label', { number: layerIndex + 1, name }),
    figures,
    formatQuantity('thickness', layer.thicknessMm),
    ...tagKinds.map(kind => t(`editor.layer.${kind}`)),
    ...(hasWetOuterFace ? [t('editor.layer.wetFaceSpoken')] : []),
  ];
  const markerPadding = { paddingVertical: MARKER_CLEARANCE * Math.min(fontScale, MAX_PINNED_FONT_SCALE) };

  return (
    <GestureTouchable
      label={spokenParts.join(', ')}
      onPress={() => navigation.navigate('Layer', { layerId: layer.id })}
      style={styles.button}
      {...getAccessibilityActionProps(menuItems)}
    >
      <LayerSection layer={resolveLayer(layer, catalog)} isCounted={isCounted} wetRange={wetRange} />
      <View style={[styles.details, (hasWetInnerFace || hasWetOuterFace) && markerPadding]}>
        <LayerTexts name={name} figures={figures} thicknessMm={layer.thicknessMm} isCounted={isCounted} />
        {tagKinds.map(kind => (
          <LayerTag key={kind} kind={kind} />
        ))}
      </View>
    </GestureTouchable>
  );
});

type TextProps = { name: string; figures: string; thicknessMm: number; isCounted: boolean };

function LayerTexts({ name, figures, thicknessMm, isCounted }: TextProps): ReactElement {
  const { formatValue, getUnit } = useLocalizer();
  const hasFullWidthName = useIsNarrowLayout() || LONG_WORD.test(name);
  const color = isCounted ? 'text' : 'secondaryText';
  const nameText = (
    <Text variant="heading" color={color} style={styles.name}>
      {name}
    </Text>
  );
  return (
    <>
      {hasFullWidthName && nameText}
      <View style={styles.line}>
        <View style={layoutStyles.fill}>
          {!hasFullWidthName && nameText}
          <Text variant="caption" color="secondaryText">
            {figures}
          </Text>
        </View>
        <Text variant="heading" color={color}>
          {formatValue('thickness', thicknessMm)}
          <Text variant="caption" color="secondaryText">
            {` ${getUnit('thickness')}`}
          </Text>
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The row clips its content, so the focus ring is drawn inside.
  button: { flex: 1, flexDirection: 'row', outlineOffset: -3 },
  details: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontSize: 15, lineHeight: 20 },
});
