import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { WallLayer } from '../../api/calculation';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import type { MaterialCatalog } from '../../api/material/types';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';

/** Of a tabular digit in a caption, at a text scale of 1. */
const DIGIT_WIDTH = 9;

type Props = { layers: WallLayer[]; catalog: MaterialCatalog };

/** The key to the drawing's layer numbers. Its second column wraps below the first when the names are long. */
export function LayerNames({ layers, catalog }: Props): ReactElement {
  const { language } = useLocalizer();
  const numberWidth = String(layers.length).length * DIGIT_WIDTH * useWindowDimensions().fontScale;
  const rows = layers.map(({ layerId, materialId }, index) => (
    <View key={layerId} accessible style={styles.row}>
      <Text variant="captionStrong" isTabular style={[styles.number, { minWidth: numberWidth }]}>
        {index + 1}
      </Text>
      <Text variant="caption" color="secondaryText" style={styles.name}>
        {getShortMaterialName(getMaterial(catalog, materialId), language)}
      </Text>
    </View>
  ));
  const firstColumnLength = Math.ceil(rows.length / 2);
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{rows.slice(0, firstColumnLength)}</View>
      <View style={styles.column}>{rows.slice(firstColumnLength)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  column: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  row: { flexDirection: 'row', gap: 6 },
  number: { textAlign: 'right' },
  name: { flexShrink: 1, minWidth: 0 },
});
