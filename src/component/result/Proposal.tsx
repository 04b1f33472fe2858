import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPassing, type Result, type WallLayer } from '../../api/calculation';
import { describeSummary, type FixDescription, formatUValueLabel } from '../../api/report';
import { selectAssessment } from '../../api/store/editor';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { VerdictBadge } from '../common/VerdictBadge';
import { spacing } from '../theme';
import type { ProposalActions } from './useProposalActions';

type Props = {
  description: FixDescription;
  proposal: { layers: WallLayer[]; result: Result };
  actions: ProposalActions;
  /** Shown at the end of the title. */
  termButton?: ReactNode;
  /** Shown at the end of the last row. */
  trailingButton?: ReactNode;
};

/** The verdict and water of `result`, and its U-value where that differs from the open wall's. */
function Outcome({ result }: { result: Result }): ReactElement {
  const localizer = useLocalizer();
  const currentUValue = useAppSelector(state => selectAssessment(state)?.result.uValue ?? result.uValue);
  const uValueLabel = formatUValueLabel(result.uValue, localizer);
  return (
    <>
      <VerdictBadge verdict={result.verdict} />
      <Text variant="caption" color="secondaryText">
        {describeSummary(result, localizer)}
      </Text>
      {uValueLabel !== formatUValueLabel(currentUValue, localizer) && (
        <Text variant="caption" color="secondaryText">
          {uValueLabel}
        </Text>
      )}
    </>
  );
}

/** A change to the layers, with the verdict and figures that it gives. */
export function Proposal({
  description,
  proposal,
  actions,
  termButton,
  trailingButton,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const { title, detail } = description;
  const { layers, result } = proposal;

  return (
    <View>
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
      <View style={[styles.outcomeRow, !isNarrow && styles.row]}>
        <View style={[styles.texts, !isNarrow && layoutStyles.fill]}>
          <Outcome result={result} />
        </View>
        <Button
          label={t('result.proposal.apply')}
          accessibilityLabel={`${t('result.proposal.apply')}: ${title}`}
          variant={isPassing(result.verdict) ? 'primary' : 'secondary'}
          size="small"
          style={styles.applyButton}
          onPress={() => actions.applyProposal(layers)}
        />
      </View>
      <View style={[styles.plainButtons, !isNarrow && styles.row]}>
        <Button
          label={t('result.proposal.tryAsVariant')}
          accessibilityLabel={`${t('result.proposal.tryAsVariant')}: ${title}`}
          variant="plain"
          size="small"
          onPress={() => actions.applyToVariant(layers)}
        />
        {trailingButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  term: { marginVertical: -11, marginRight: -spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  outcomeRow: { gap: spacing.md, marginTop: spacing.md },
  applyButton: { minWidth: 104 },
  // A plain button's padding is invisible, so it reaches into the surrounding space.
  plainButtons: { marginTop: spacing.xs, marginHorizontal: -spacing.sm, marginBottom: -spacing.md },
});
