import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMaterialName } from '../../api/material/catalog';
import type { Material } from '../../api/material/types';
import { describeMaterialFigures } from '../../api/report';
import { formatUValueLabel } from '../../api/report/formatFigures';
import type { MaterialPreview } from '../../api/wall/materialChoice';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { UValueLabel } from '../common/UValueLabel';
import { VerdictBadge } from '../common/VerdictBadge';
import { MaterialTile } from '../materials/MaterialTile';
import { spacing, useTheme } from '../theme';

type Props = {
  material: Material;
  /** Undefined while it is being computed, or when this choice cannot be assessed. */
  preview: MaterialPreview | undefined;
  isCurrent: boolean;
  isAllowed: boolean;
  onChoose(material: Material): void;
};

export const MaterialRow = memo(function MaterialRowView(props: Props): ReactElement {
  const { material, preview, isCurrent, isAllowed, onChoose } = props;
  const localizer = useLocalizer();
  const { t, language, formatQuantity } = localizer;
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  const name = getMaterialName(material, language);
  const figures = isAllowed ? describeMaterialFigures(material, localizer) : t('layer.choice.notFirst');
  // The thickness can change with the material, and the U-value depends on it.
  const thickness = preview && material.kind === 'solid' && formatQuantity('thickness', preview.thicknessMm);
  const currentNote = isCurrent && t('layer.choice.current');
  const spokenPreview = preview
    ? [t(`verdict.name.${preview.verdict}`), formatUValueLabel(preview.uValue, localizer)]
    : [];

  return (
    <Touchable
      label={[currentNote, name, thickness, figures, ...spokenPreview].filter(Boolean).join(', ')}
      disabled={!isAllowed}
      onPress={() => onChoose(material)}
      style={[styles.row, isCurrent && { backgroundColor: colors.accentTint }]}
    >
      {!isTextOnlyLayout && <MaterialTile material={material} />}
      <View style={[styles.content, !isNarrowLayout && styles.contentRow]}>
        <View style={!isNarrowLayout && layoutStyles.fill}>
          {currentNote && (
            <Text variant="captionStrong" color="accent">
              {currentNote}
            </Text>
          )}
          <Text variant="label">
            {name}
            {thickness && <Text variant="caption" color="secondaryText">{` ${thickness}`}</Text>}
          </Text>
          <Text variant="caption" color="secondaryText">
            {figures}
          </Text>
        </View>
        <View style={[styles.preview, isNarrowLayout ? layoutStyles.wrappingRow : styles.previewColumn]}>
          {preview && (
            <>
              <View>
                <VerdictBadge verdict={preview.verdict} />
              </View>
              <View style={styles.uValue}>
                <UValueLabel uValue={preview.uValue} isUnitHidden />
              </View>
            </>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  contentRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // About the size of a badge, so that the row keeps its layout when the preview arrives.
  preview: { minWidth: 104, minHeight: 24 },
  previewColumn: { alignItems: 'flex-end', gap: 2 },
  uValue: { paddingHorizontal: spacing.xs },
});
