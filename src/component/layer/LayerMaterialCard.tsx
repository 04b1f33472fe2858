import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaterialName } from '../../api/material/catalog';
import type { Material } from '../../api/material/types';
import { describeMaterialFigures } from '../../api/report';
import { hasOverrides } from '../../api/wall/layerFigures';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { MaterialTile } from '../materials/MaterialTile';
import { radius, spacing, useTheme } from '../theme';
import type { LayerWithoutThickness } from './useLayer';

type Props = { layer: LayerWithoutThickness; material: Material; onPress(): void };

/** The layer's material and figures. A tap anywhere on it opens the material choice. */
export function LayerMaterialCard({ layer, material, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  const name = getMaterialName(material, language);
  const figures = describeMaterialFigures(material, localizer, layer);
  const overrideNote = hasOverrides(layer) && t('layer.figures.inUse');
  return (
    <Touchable
      label={[name, figures, overrideNote, t('layer.change')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {!isTextOnlyLayout && <MaterialTile material={material} hasFraming={layer.framing !== undefined} />}
      <View style={[styles.content, !isNarrowLayout && styles.contentRow]}>
        <View style={!isNarrowLayout && layoutStyles.fill}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {figures}
          </Text>
          {overrideNote && (
            <Text variant="captionStrong" color="accent">
              {overrideNote}
            </Text>
          )}
        </View>
        <Text variant="heading" color="accent">
          {t('layer.change')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xs },
  contentRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
