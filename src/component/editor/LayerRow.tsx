import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { describeLayerFigures } from '../../api/report';
import { selectCatalog } from '../../api/store/materials';
import type { LayerState } from '../../api/wall/layerStates';
import { resolveLayer } from '../../api/wall/resolveWall';
import { GestureTouchable } from '../common/GestureTouchable';
import { getAccessibilityActionProps } from '../common/getAccessibilityActionProps';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppSelector } from '../common/useStore';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../theme';
import { LayerSection, WET_LINE_WIDTH } from './LayerSection';
import { LayerTag, type LayerTagKind } from './LayerTag';
import { useLayerActions } from './useLayerActions';

const MIN_NAME_WIDTH = 112;
const AVERAGE_LETTER_WIDTH = 8;

type Props = LayerState & { layerIndex: number };

/** With less room a word would break, so the thickness moves to a line of its own. */
function getMinNameWidth(name: string): number {
  return Math.max(MIN_NAME_WIDTH, ...name.split(/[ -]/).map(word => word.length * AVERAGE_LETTER_WIDTH));
}

function getTagKinds({ layer, isCounted, wetRange }: LayerState): LayerTagKind[] {
  const kinds = [layer.fixType && 'addedByFix', !isCounted && 'notCounted', wetRange && 'wetCore'] as const;
  return kinds.filter(kind => typeof kind === 'string');
}

export const LayerRow = memo(function LayerRowView({ layerIndex, ...state }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const showDialog = useShowDialog();
  const catalog = useAppSelector(selectCatalog);
  const { t, language, formatQuantity, formatValue, getUnit } = localizer;
  const { layer, isCounted, hasWetOuterFace, wetRange } = state;

  const name = getShortMaterialName(getMaterial(catalog, layer.materialId), language);
  const { deleteWithUndo, menuItems } = useLayerActions(layer.id, layerIndex, name);
  const title = t('editor.layer.label', { number: layerIndex + 1, name });
  const figures = describeLayerFigures(layer, catalog, localizer);
  const tagKinds = getTagKinds(state);
  // Voice control matches the visible text, so the label keeps its words and their order.
  const spokenParts = [
    title,
    figures,
    formatQuantity('thickness', layer.thicknessMm),
    ...tagKinds.map(kind => t(`editor.layer.${kind}`)),
    ...(hasWetOuterFace ? [t('editor.layer.wetFaceSpoken')] : []),
  ];
  const textColor = isCounted ? 'text' : 'secondaryText';

  function showMenu(): void {
    showDialog({ title, menuItems });
  }

  return (
    <SwipeToDelete onDelete={deleteWithUndo}>
      <View style={styles.row}>
        <GestureTouchable
          label={spokenParts.join(', ')}
          onPress={() => navigation.navigate('Layer', { layerId: layer.id })}
          style={[layoutStyles.fill, styles.row, styles.control]}
          {...getAccessibilityActionProps(menuItems)}
        >
          <LayerSection layer={resolveLayer(layer, catalog)} isCounted={isCounted} wetRange={wetRange} />
          <View style={styles.body}>
            <View style={styles.details}>
              <View style={styles.summary}>
                <View style={[styles.texts, { flexBasis: getMinNameWidth(name) * fontScale }]}>
                  <Text variant="heading" color={textColor} style={styles.name}>
                    {name}
                  </Text>
                  <Text variant="caption" color="secondaryText">
                    {figures}
                  </Text>
                </View>
                <Text variant="heading" color={textColor}>
                  {formatValue('thickness', layer.thicknessMm)}
                  <Text variant="caption" color="secondaryText">
                    {` ${getUnit('thickness')}`}
                  </Text>
                </Text>
              </View>
              {tagKinds.map(kind => (
                <LayerTag key={kind} kind={kind} />
              ))}
            </View>
            {hasWetOuterFace && <LayerTag kind="wetFace" style={styles.wetFaceTag} />}
          </View>
        </GestureTouchable>
        <Sortable.Handle>
          {/* On iOS the handle cancels the inner button's tap. That button serves keyboards and screen readers. */}
          <Sortable.Touchable onTap={showMenu} style={styles.gripArea}>
            <GestureTouchable
              label={t('editor.layer.menu', { number: layerIndex + 1 })}
              onPress={showMenu}
              style={[styles.grip, styles.control, hasWetOuterFace && styles.raisedGrip]}
            >
              <Icon icon={GripVertical} color="secondaryText" />
            </GestureTouchable>
          </Sortable.Touchable>
        </Sortable.Handle>
      </View>
      {hasWetOuterFace && <View style={{ height: WET_LINE_WIDTH, backgroundColor: colors.water }} />}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The row clips its content, so the focus ring is drawn inside.
  control: { outlineOffset: -3 },
  body: { flex: 1, paddingLeft: spacing.md },
  details: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  summary: {
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  name: { fontSize: 15, lineHeight: 20 },
  wetFaceTag: {
    alignSelf: 'flex-end',
    marginTop: 0,
    paddingTop: 2,
    paddingBottom: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  gripArea: { flexGrow: 1 },
  grip: { flexGrow: 1, width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  /** Keeps the grip level with the thickness, above the wet face's tag. */
  raisedGrip: { paddingBottom: spacing.lg },
});
