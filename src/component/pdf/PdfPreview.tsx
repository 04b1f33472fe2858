import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTotalThicknessMm } from '../../api/report/formatFigures';
import { selectCatalog } from '../../api/store/materials';
import { getAssessment } from '../../api/wall/assessment';
import { getLocationLabel } from '../../api/wall/location';
import { resolveWall } from '../../api/wall/resolveWall';
import type { Wall } from '../../api/wall/types';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { UValueLabel } from '../common/UValueLabel';
import { VerdictBadge } from '../common/VerdictBadge';
import { WallSection } from '../drawing/WallSection';
import { radius, spacing, useTheme } from '../theme';
import type { PdfSubject } from './createPdfFile';

/** The top of the report's first page, drawn as a sheet of paper that leaves the frame at the bottom. */
export const PdfPreview = memo(function PdfPreviewView({ subject }: { subject: PdfSubject }): ReactElement {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const isComparison = subject.kind === 'comparison';
  const walls = isComparison ? subject.walls : [subject.wall];
  const maxThicknessMm = Math.max(...walls.map(wall => getTotalThicknessMm(wall.layers)));

  return (
    <View style={[styles.frame, { backgroundColor: colors.accentTint }]}>
      <View style={[styles.page, { backgroundColor: colors.surface }]}>
        <View style={[styles.spreadRow, styles.pageHeader, { borderBottomColor: colors.accent }]}>
          <Text variant="captionStrong" color="accent">
            Dewline
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDate(new Date().toISOString())}
          </Text>
        </View>
        <View>
          <Text variant="title">{isComparison ? t('report.comparison.title') : subject.wall.name}</Text>
          <Text variant="caption" color="secondaryText">
            {isComparison
              ? t('drawing.pdf.comparisonSubtitle')
              : getLocationLabel(subject.wall.location, localizer)}
          </Text>
        </View>
        {walls.map(wall => (
          <WallPreview key={wall.id} wall={wall} maxThicknessMm={maxThicknessMm} isCompared={isComparison} />
        ))}
      </View>
    </View>
  );
});

type WallPreviewProps = { wall: Wall; maxThicknessMm: number; isCompared: boolean };

function WallPreview({ wall, maxThicknessMm, isCompared }: WallPreviewProps): ReactElement {
  const catalog = useAppSelector(selectCatalog);
  const { layers } = resolveWall(wall, catalog);
  const result = getAssessment(wall, catalog)?.result;
  return (
    <View style={styles.wall}>
      {isCompared && <Text variant="label">{wall.name}</Text>}
      {layers.length > 0 && (
        <View style={[styles.section, { width: `${(100 * getTotalThicknessMm(layers)) / maxThicknessMm}%` }]}>
          <WallSection layers={layers} height={isCompared ? 32 : 64} />
        </View>
      )}
      {result && (
        <View style={styles.spreadRow}>
          <VerdictBadge verdict={result.verdict} />
          <UValueLabel uValue={result.uValue} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 20, paddingHorizontal: spacing.xl, borderRadius: radius.card, overflow: 'hidden' },
  page: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    boxShadow: '0 4px 16px rgba(15, 21, 27, 0.16)',
  },
  pageHeader: { paddingBottom: spacing.xs, borderBottomWidth: 1.5 },
  spreadRow: { ...layoutStyles.wrappingRow, justifyContent: 'space-between' },
  wall: { gap: spacing.sm },
  section: { borderRadius: spacing.xs, overflow: 'hidden' },
});
