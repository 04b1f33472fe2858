import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPassing, type Result, type WallLayer } from '../../api/calculation';
import { describeSummary, type FixDescription } from '../../api/report';
import { joinWithoutBreak } from '../../api/report/formatFigures';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { VerdictBadge } from '../common/VerdictBadge';
import { spacing } from '../theme';
import type { ProposalActions } from './useProposalActions';

type Props = {
  description: FixDescription;
  proposal: { layers: WallLayer[]; result: Result };
  actions: ProposalActions;
  /** Shown at the end of the title. */
  termButton?: ReactNode;
};

/** A change to the layers, with the verdict and figures that it gives. */
export function Proposal({ description, proposal, actions, termButton }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { title, detail } = description;
  const { layers, result } = proposal;

  return (
    <View style={styles.proposal}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={layoutStyles.fill}>
            {title}
          </Text>
          {termButton && <View style={styles.term}>{termButton}</View>}
        </View>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
      <View style={styles.outcome}>
        <View style={styles.badge}>
          <VerdictBadge verdict={result.verdict} />
        </View>
        <View style={styles.figures}>
          <Text variant="caption">{describeSummary(result, localizer)}</Text>
          <Text variant="caption" color="secondaryText">
            {joinWithoutBreak('U', localizer.formatQuantity('uValue', result.uValue))}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('result.proposal.tryAsVariant')}
          accessibilityLabel={`${t('result.proposal.tryAsVariant')}: ${title}`}
          variant="plain"
          size="small"
          style={styles.variantButton}
          onPress={() => actions.applyToVariant(layers)}
        />
        <Button
          label={t('result.proposal.apply')}
          accessibilityLabel={`${t('result.proposal.apply')}: ${title}`}
          variant={isPassing(result.verdict) ? 'primary' : 'secondary'}
          size="small"
          style={styles.applyButton}
          onPress={() => actions.apply(layers)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { gap: spacing.md },
  texts: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  term: { marginVertical: -11, marginRight: -spacing.md },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  badge: { maxWidth: '100%' },
  figures: { maxWidth: '100%' },
  buttons: { ...layoutStyles.wrappingRow, justifyContent: 'space-between' },
  variantButton: { maxWidth: '100%', marginLeft: -spacing.sm },
  applyButton: { minWidth: 104, maxWidth: '100%' },
});
