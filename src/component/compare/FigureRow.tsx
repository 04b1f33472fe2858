import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Comparison, type ComparisonCell, type ComparisonRow, describeTerm } from '../../api/report';
import { joinWithoutBreak } from '../../api/report/formatFigures';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { radius, spacing, useTheme } from '../theme';
import { Columns } from './Columns';

const RATING_COLORS = { best: 'safe', failing: 'risk' } as const;

/** `roleName` names the wall where no column heading does. */
function FigureCell({
  cell: { value, detail, rating },
  roleName,
}: {
  cell: ComparisonCell;
  roleName?: string;
}): ReactElement {
  const { colors } = useTheme();
  const isBest = rating === 'best';
  const isStacked = roleName !== undefined;
  return (
    <View style={[styles.cell, isStacked && styles.line, isBest && { backgroundColor: colors.safeTint }]}>
      {isStacked && (
        <Text variant="label" style={styles.roleName}>
          {roleName}
        </Text>
      )}
      <View style={isStacked && styles.lineFigure}>
        <View style={styles.value}>
          <Text variant="title" color={rating ? RATING_COLORS[rating] : 'text'}>
            {value}
          </Text>
          {isBest && <Icon icon={Check} color="safe" size={16} />}
        </View>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

type Props = { row: ComparisonRow; walls: Comparison['walls']; isStacked: boolean };

/** The label stands above the figures, which leaves them the full width. */
export function FigureRow({ row: { id, label, unit, cells }, walls, isStacked }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { colors } = useTheme();
  const spokenCells = cells.map(({ value, detail, rating }, index) =>
    [`${walls[index].name}: ${value}`, detail && `(${detail})`, rating === 'best' && `(${t('compare.best')})`]
      .filter(Boolean)
      .join(' '),
  );
  const figures = cells.map((cell, index) => (
    <FigureCell key={walls[index].id} cell={cell} roleName={isStacked ? walls[index].role : undefined} />
  ));
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={[`${label} ${unit}`.trim(), ...spokenCells].join(', ')}
        style={[styles.row, { borderTopColor: colors.border }]}
      >
        <Text variant="caption" color="secondaryText">
          <Text variant="captionStrong">{label}</Text>
          {unit !== '' && ` ${joinWithoutBreak(...unit.split(' '))}`}
        </Text>
        {isStacked ? figures : <Columns cells={figures} />}
      </View>
      {id === 'fRsi' && (
        <View style={styles.term}>
          <TermButton term={label} explanation={describeTerm(id, localizer)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: 10, borderTopWidth: 1 },
  term: { position: 'absolute', top: -2, right: -spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 3, borderRadius: radius.small },
  line: { ...layoutStyles.wrappingRow, justifyContent: 'flex-end', rowGap: 0 },
  lineFigure: { maxWidth: '100%', alignItems: 'flex-end' },
  roleName: { flexGrow: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
