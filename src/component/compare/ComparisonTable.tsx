import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Result, RiskCause, Verdict, WallLayer } from '../../api/calculation';
import { getSharedMmPerPoint } from '../../api/drawing/sharedScale';
import type { Comparison, ComparisonRow } from '../../api/report';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { TableScroller } from '../common/TableScroller';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { VERDICT_APPEARANCES } from '../common/VerdictBadge';
import { useMeasuredWidth } from '../drawing/useMeasuredWidth';
import { WallSection } from '../drawing/WallSection';
import { radius, spacing, useTheme } from '../theme';

const MIN_COLUMN_WIDTH = 83;
const SECTION_HEIGHT = 88;

/** The causes for which a row's figure is marked as failing. */
const ROW_RISK_CAUSES: Partial<Record<ComparisonRow['id'], RiskCause[]>> = {
  water: ['waterOverLimit', 'waterAccumulates'],
  fRsi: ['surfaceMould', 'roomTooDamp'],
};

type Props = { comparison: Comparison; buildUps: WallLayer[][]; results: (Result | undefined)[] };

/** One cell of equal width for each wall. */
function Columns({ cells }: { cells: ReactNode[] }): ReactElement {
  return (
    <View style={styles.columns}>
      {cells.map((cell, index) => (
        <View key={index} style={layoutStyles.fill}>
          {cell}
        </View>
      ))}
    </View>
  );
}

function ScaledSection({ buildUps, index }: { buildUps: WallLayer[][]; index: number }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View style={styles.section} onLayout={onLayout}>
      {width !== null && (
        <WallSection
          layers={buildUps[index]}
          width={width}
          height={SECTION_HEIGHT}
          mmPerPoint={getSharedMmPerPoint(buildUps, width)}
        />
      )}
    </View>
  );
}

/** A badge with the icon above the word, which fits a third of a small phone. */
function VerdictCell({ name, verdict }: { name: string; verdict: Verdict }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { icon, color, tint } = VERDICT_APPEARANCES[verdict];
  const verdictName = t(`verdict.name.${verdict}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${verdictName}`}
      style={[styles.verdict, { backgroundColor: colors[tint] }]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="captionStrong" color={color} style={styles.verdictName}>
        {verdictName}
      </Text>
    </View>
  );
}

type FigureRowProps = { row: ComparisonRow; walls: Comparison['walls']; results: Props['results'] };

function FigureRow({ row, walls, results }: FigureRowProps): ReactElement {
  const { colors } = useTheme();
  const { id, label, unit, cells } = row;
  const failures = results.map(result =>
    result?.riskCauses.some(cause => ROW_RISK_CAUSES[id]?.includes(cause)),
  );
  const spokenCells = cells.map((cell, index) => `${walls[index].name}: ${cell}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label} ${unit}`.trim(), ...spokenCells].join(', ')}
      style={[styles.figureRow, { borderTopColor: colors.border }]}
    >
      <Text variant="caption" color="secondaryText">
        {unit === '' ? label : `${label}, ${unit}`}
      </Text>
      <Columns
        cells={cells.map((cell, index) => (
          <Text variant="heading" color={failures[index] ? 'risk' : 'text'} style={styles.figure}>
            {cell}
          </Text>
        ))}
      />
    </View>
  );
}

/** A column for each wall. Row labels stand above their figures, which leaves the full width to the columns. */
export function ComparisonTable({ comparison: { walls, rows }, buildUps, results }: Props): ReactElement {
  const { t, formatValue } = useLocalizer();
  return (
    <Card style={styles.card}>
      <TableScroller minWidth={walls.length * MIN_COLUMN_WIDTH}>
        <View style={styles.header}>
          <Columns
            cells={walls.map(({ name }, index) => (
              <>
                <Text variant="overline" color={index === 0 ? 'accent' : 'secondaryText'}>
                  {index === 0
                    ? t('compare.baseline')
                    : t('compare.alternative', { number: formatValue('count', index) })}
                </Text>
                <Text variant="label" android_hyphenationFrequency="normal" style={styles.name}>
                  {name}
                </Text>
              </>
            ))}
          />
          <Columns
            cells={walls.map(({ name, verdict }) => verdict && <VerdictCell name={name} verdict={verdict} />)}
          />
          <Columns
            cells={buildUps.map((_, index) => (
              <ScaledSection buildUps={buildUps} index={index} />
            ))}
          />
          <Text variant="caption" color="secondaryText">
            {t('compare.scale')}
          </Text>
        </View>
        {rows
          .filter(({ id }) => id !== 'verdict')
          .map(row => (
            <FigureRow key={row.id} row={row} walls={walls} results={results} />
          ))}
      </TableScroller>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  columns: { flexDirection: 'row', gap: 6 },
  name: { marginTop: 2 },
  section: { height: SECTION_HEIGHT, marginRight: 6 },
  verdict: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radius.small },
  verdictName: { fontSize: 12, letterSpacing: -0.3 },
  figureRow: { gap: 2, paddingVertical: 10, borderTopWidth: 1 },
  figure: { fontSize: 15, letterSpacing: -0.2 },
});
