import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinWithoutBreak } from '../../api/report/formatFigures';
import { selectCatalog } from '../../api/store/materials';
import { GestureTouchable } from '../common/GestureTouchable';
import { getAccessibilityActionProps, type MenuItem } from '../common/getAccessibilityActionProps';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { describeLayerRow } from './describeLayerRow';
import { LayerSummary } from './LayerSummary';
import { useLayerState } from './useLayerState';

type Props = { layerId: string; layerIndex: number; menuItems: MenuItem[] };

/** The part of a row that opens the layer's sheet. */
export function LayerButton({ layerId, layerIndex, menuItems }: Props): ReactElement | null {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  const layerState = useLayerState(layerId);
  if (!layerState) {
    return null;
  }

  const { t } = localizer;
  const { name, figures, thickness, unit, tagKinds } = describeLayerRow(layerState, catalog, localizer);
  // Voice control matches the visible text, so the label keeps its words and their order.
  const spokenParts = [
    t('editor.layer.label', { number: layerIndex + 1, name }),
    figures,
    ...tagKinds.map(kind => t(`editor.layer.${kind}`)),
    joinWithoutBreak(thickness, unit),
    ...(layerState.hasWetOuterFace ? [t('editor.layer.wetFaceSpoken')] : []),
  ];

  return (
    <GestureTouchable
      label={spokenParts.join(', ')}
      onPress={() => navigation.navigate('Layer', { layerId })}
      style={styles.button}
      {...getAccessibilityActionProps(menuItems)}
    >
      <LayerSummary layerState={layerState} />
    </GestureTouchable>
  );
}

const styles = StyleSheet.create({
  // The row clips its content, so the focus ring is drawn inside.
  button: { flex: 1, flexDirection: 'row', outlineOffset: -3 },
});
