import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomMaterial, MaterialCatalog } from '../../api/material/types';
import { getAssessment } from '../../api/wall/assessment';
import { getLocationLabel } from '../../api/wall/location';
import { resolveWall } from '../../api/wall/resolveWall';
import type { Wall } from '../../api/wall/types';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { VerdictBadge } from '../common/VerdictBadge';
import { MaterialSwatch } from '../drawing/MaterialSwatch';
import { WallSection } from '../drawing/WallSection';
import { radius, spacing, useTheme } from '../theme';

const THUMBNAIL_SIZE = 48;

type RowProps = { thumbnail: ReactNode; name: string; detail: string; badge?: ReactNode };

function RecordRow({ thumbnail, name, detail, badge }: RowProps): ReactElement {
  const { colors } = useTheme();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  return (
    <Card accessible style={styles.row}>
      {!isTextOnlyLayout && (
        <View style={[styles.thumbnail, { backgroundColor: colors.background }]}>{thumbnail}</View>
      )}
      <View style={layoutStyles.fill}>
        <Text variant="heading">{name}</Text>
        <View style={[layoutStyles.wrappingRow, styles.details]}>
          <Text variant="caption" color="secondaryText" style={styles.detail}>
            {detail}
          </Text>
          {badge}
        </View>
      </View>
    </Card>
  );
}

type WallRowProps = { wall: Wall; catalog: MaterialCatalog };

export const ImportedWallRow = memo(function ImportedWallRowView({
  wall,
  catalog,
}: WallRowProps): ReactElement {
  const localizer = useLocalizer();
  const { layers } = resolveWall(wall, catalog);
  const assessment = getAssessment(wall, catalog);
  return (
    <RecordRow
      thumbnail={
        layers.length > 0 && <WallSection layers={layers} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      }
      name={wall.name}
      detail={getLocationLabel(wall.location, localizer)}
      badge={assessment && <VerdictBadge verdict={assessment.result.verdict} />}
    />
  );
});

export function ImportedMaterialRow({ material }: { material: CustomMaterial }): ReactElement {
  const { t } = useLocalizer();
  return (
    <RecordRow
      thumbnail={
        <MaterialSwatch
          materialId={material.id}
          category={material.category}
          woodBased={material.woodBased}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
        />
      }
      name={material.name}
      detail={t('backup.import.ownMaterial')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm, padding: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  details: { justifyContent: 'space-between', rowGap: spacing.xs, marginTop: 2 },
  detail: { flexShrink: 1 },
});
