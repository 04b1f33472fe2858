import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WallLayer } from '../../api/calculation';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { getThicknessQuantity } from '../../api/report';
import { selectCatalog } from '../../api/store/materials';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { WallSection } from '../drawing/WallSection';
import { spacing } from '../theme';

const SWATCH_SIZE = 22;

/** The key to one wall's section: each layer with its hatch and thickness. */
export function ComparedLayers({ layers }: { layers: WallLayer[] }): ReactElement {
  const { language, formatQuantity } = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  return (
    <View style={styles.list}>
      {layers.map(layer => (
        <View key={layer.layerId} accessible style={styles.layer}>
          <View style={styles.swatch}>
            <WallSection layers={[layer]} width={SWATCH_SIZE} height={SWATCH_SIZE} />
          </View>
          <Text variant="caption" style={layoutStyles.fill}>
            {getShortMaterialName(getMaterial(catalog, layer.materialId), language)}
          </Text>
          <Text variant="caption" color="secondaryText" isTabular>
            {formatQuantity(getThicknessQuantity(layer.kind), layer.thicknessMm)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  layer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { borderRadius: spacing.xs, overflow: 'hidden' },
});
