import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaterialName } from '../../api/material/catalog';
import type { Material } from '../../api/material/types';
import { describeMaterialFigures } from '../../api/report';
import { hasOverrides } from '../../api/wall/layerFigures';
import type { Layer } from '../../api/wall/types';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { MaterialTile } from '../materials/MaterialTile';
import { spacing } from '../theme';

type Props = { layer: Layer; material: Material; onPress(): void };

/** The layer's material and figures. A tap anywhere on it opens the material choice. */
export function LayerMaterialCard({ layer, material, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const isNarrowLayout = useIsNarrowLayout();
  const name = getMaterialName(material, language);
  const figures = describeMaterialFigures(material, localizer, layer);
  return (
    <Touchable
      label={t('layer.changeLabel', { material: name })}
      accessibilityHint={figures}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <MaterialTile material={material} hasFraming={layer.framing !== undefined} />
        <View style={[styles.content, !isNarrowLayout && styles.contentRow]}>
          <View style={!isNarrowLayout && layoutStyles.fill}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="secondaryText">
              {figures}
            </Text>
            {hasOverrides(layer) && (
              <Text variant="captionStrong" color="accent">
                {t('layer.figures.inUse')}
              </Text>
            )}
          </View>
          <Text variant="heading" color="accent">
            {t('layer.change')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingRight: spacing.lg },
  content: { flex: 1, gap: spacing.xs },
  contentRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
