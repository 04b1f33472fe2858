import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict, WallLayer } from '../../api/calculation';
import { getSharedMmPerPoint } from '../../api/drawing/sharedScale';
import type { Comparison } from '../../api/report';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { VERDICT_APPEARANCES, VerdictBadge } from '../common/VerdictBadge';
import { useMeasuredWidth } from '../drawing/useMeasuredWidth';
import { WallSection } from '../drawing/WallSection';
import { radius, spacing, useTheme } from '../theme';
import { Columns } from './Columns';
import { FigureRow } from './FigureRow';
import { WallHeading } from './WallHeading';

const SECTION_HEIGHT = 88;

type Props = {
  comparison: Comparison;
  buildUps: WallLayer[][];
  /** Puts the walls below each other, each with its name. Columns get their names from the caller. */
  isStacked: boolean;
  onChangeExisting(): void;
};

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

export function ComparisonTable({
  comparison: { walls, rows },
  buildUps,
  isStacked,
  onChangeExisting,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const overviews = walls.map((wall, index) => (
    <View key={wall.id} style={styles.overview}>
      {isStacked && <WallHeading wall={wall} />}
      {wall.verdict &&
        (isStacked ? (
          <VerdictBadge verdict={wall.verdict} />
        ) : (
          <VerdictCell name={wall.name} verdict={wall.verdict} />
        ))}
      <ScaledSection buildUps={buildUps} index={index} />
    </View>
  ));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isStacked ? overviews : <Columns cells={overviews} />}
        <Text variant="caption" color="secondaryText">
          {t('compare.scale')}
        </Text>
        <Button
          label={t('compare.changeExisting')}
          icon={ArrowLeftRight}
          variant="secondary"
          size="small"
          onPress={onChangeExisting}
        />
      </View>
      {rows
        .filter(({ id }) => id !== 'verdict')
        .map(row => (
          <FigureRow key={row.id} row={row} walls={walls} isStacked={isStacked} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingBottom: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  overview: { gap: spacing.sm },
  section: { height: SECTION_HEIGHT },
  verdict: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radius.small },
  verdictName: { fontSize: 12, letterSpacing: -0.3 },
});
