import { type ComponentProps, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../api/calculation';
import { drawSection } from '../../api/drawing/section';
import { formatUValueLabel, getTotalThicknessMm } from '../../api/report/formatFigures';
import { selectCatalog } from '../../api/store/materials';
import { getAssessment } from '../../api/wall/assessment';
import { getLocationLabel } from '../../api/wall/location';
import { resolveWall } from '../../api/wall/resolveWall';
import type { Wall } from '../../api/wall/types';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { VERDICT_APPEARANCES } from '../common/VerdictBadge';
import { DrawingView } from '../drawing/DrawingView';
import { useMeasuredWidth } from '../drawing/useMeasuredWidth';
import { lightColors, lightTheme, radius, spacing, useTheme } from '../theme';
import type { PdfSubject } from './createPdfFile';

const SECTION_HEIGHT = 64;
const COMPARED_SECTION_HEIGHT = 32;

/** Text on paper, which follows neither the dark theme nor the device's text size. */
function PaperText({ color = 'text', ...textProps }: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text {...textProps} numberOfLines={2} maxFontSizeMultiplier={1} style={{ color: lightColors[color] }} />
  );
}

function PaperVerdict({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useLocalizer();
  const { icon: VerdictIcon, color } = VERDICT_APPEARANCES[verdict];
  return (
    <View style={styles.verdict}>
      <VerdictIcon aria-hidden color={lightColors[color]} size={18} />
      <PaperText variant="heading" color={color}>
        {t(`verdict.name.${verdict}`)}
      </PaperText>
    </View>
  );
}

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
      <View style={styles.page}>
        <View style={[styles.spreadRow, styles.pageHeader]}>
          <PaperText variant="captionStrong" color="accent">
            Dewline
          </PaperText>
          <PaperText variant="caption" color="secondaryText">
            {formatDate(new Date().toISOString())}
          </PaperText>
        </View>
        <View>
          <PaperText variant="title">
            {isComparison ? t('report.comparison.title') : subject.wall.name}
          </PaperText>
          <PaperText variant="caption" color="secondaryText">
            {isComparison
              ? t('drawing.pdf.comparisonSubtitle')
              : getLocationLabel(subject.wall.location, localizer)}
          </PaperText>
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
  const localizer = useLocalizer();
  const { width, onLayout } = useMeasuredWidth();
  const height = isCompared ? COMPARED_SECTION_HEIGHT : SECTION_HEIGHT;
  const catalog = useAppSelector(selectCatalog);
  const { layers } = resolveWall(wall, catalog);
  const result = getAssessment(wall, catalog)?.result;
  return (
    <View style={styles.wall}>
      {isCompared && <PaperText variant="label">{wall.name}</PaperText>}
      {layers.length > 0 && (
        <View
          style={[
            styles.section,
            { width: `${(100 * getTotalThicknessMm(layers)) / maxThicknessMm}%`, height },
          ]}
          onLayout={onLayout}
        >
          {width !== null && <DrawingView drawing={drawSection({ layers, width, height }, lightTheme)} />}
        </View>
      )}
      {result && (
        <View style={styles.spreadRow}>
          <PaperVerdict verdict={result.verdict} />
          <PaperText variant="label">{formatUValueLabel(result.uValue, localizer)}</PaperText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 20, paddingHorizontal: spacing.xl, borderRadius: radius.card, overflow: 'hidden' },
  page: {
    width: '100%',
    backgroundColor: lightColors.surface,
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    boxShadow: '0 4px 16px rgba(15, 21, 27, 0.16)',
  },
  pageHeader: { paddingBottom: spacing.xs, borderBottomWidth: 1.5, borderBottomColor: lightColors.accent },
  spreadRow: { ...layoutStyles.wrappingRow, justifyContent: 'space-between' },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wall: { gap: spacing.sm },
  section: { borderRadius: spacing.xs, overflow: 'hidden' },
});
