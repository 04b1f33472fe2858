import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fix, Result } from '../../api/calculation';
import { describeFix, describeMissingFix, describeTerm } from '../../api/report';
import { selectCatalog } from '../../api/store/materials';
import type { FixFindings } from '../../api/wall/fixFindings';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { DisclosureRow } from '../common/Row';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { Proposal } from './Proposal';
import { SearchArea } from './SearchArea';
import type { ProposalActions } from './useProposalActions';

const USUAL_HEIGHT = 250;

function FixProposal({ fix, actions }: { fix: Fix; actions: ProposalActions }): ReactElement {
  const localizer = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  return (
    <Proposal
      description={describeFix(fix, catalog, localizer)}
      proposal={fix}
      actions={actions}
      termButton={
        fix.type === 'vapourRetarder' && (
          <TermButton
            term={localizer.t(`report.layers.${localizer.unitSystem}.sd`)}
            explanation={describeTerm('sd', localizer)}
          />
        )
      }
    />
  );
}

function FixList({ fixes, actions }: { fixes: Fix[]; actions: ProposalActions }): ReactElement {
  const { t } = useLocalizer();
  const [firstFix, ...otherFixes] = fixes;
  return (
    <>
      <Text role="heading" variant="overline" color="accent">
        {t('result.fix.title')}
      </Text>
      <FixProposal fix={firstFix} actions={actions} />
      {otherFixes.length > 0 && (
        <View style={styles.otherFixes}>
          <Divider />
          <DisclosureRow title={t('result.fix.more', { count: otherFixes.length })}>
            {otherFixes.map((fix, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <FixProposal fix={fix} actions={actions} />
              </Fragment>
            ))}
          </DisclosureRow>
        </View>
      )}
    </>
  );
}

function MissingFix({ result, maxPassingRh }: { result: Result; maxPassingRh: number | null }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { t } = localizer;
  const { title, detail } = describeMissingFix(maxPassingRh, localizer);
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== '' && <Text>{detail}</Text>}
      <Text variant="caption" color="secondaryText">
        {t(result.dampRoom ? 'result.fix.adviceForRoom' : 'result.fix.adviceForLayers')}
      </Text>
      {(result.dampRoom !== null || maxPassingRh !== null) && (
        <Button
          label={t('result.fix.changeRoom')}
          variant="secondary"
          size="small"
          style={styles.roomButton}
          onPress={() => navigation.navigate('Room')}
        />
      )}
    </>
  );
}

type Props = { result: Result; findings: FixFindings | undefined; actions: ProposalActions };

/** What to do about a wall that is at risk. */
export function FixCard({ result, findings, actions }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card>
      <SearchArea searchingLabel={t('result.fix.searching')} estimatedHeight={USUAL_HEIGHT}>
        {findings &&
          (findings.fixes.length > 0 ? (
            <FixList fixes={findings.fixes} actions={actions} />
          ) : (
            <MissingFix result={result} maxPassingRh={findings.maxPassingRh} />
          ))}
      </SearchArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The disclosure row brings its own padding, in place of the card's.
  otherFixes: { marginTop: spacing.sm, marginBottom: -spacing.lg },
  roomButton: { marginTop: spacing.xs },
});
