import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fix, Result, WallLayer } from '../../api/calculation';
import { describeFix, describeMissingFix, describeTerm } from '../../api/report';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import type { FixFindings } from '../../api/wall/fixFindings';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { Proposal } from './Proposal';
import { SearchArea } from './SearchArea';
import type { ProposalActions } from './useProposalActions';

const USUAL_HEIGHT = 170;

type SharedProps = { currentLayers: WallLayer[]; actions: ProposalActions };
type FixProposalProps = SharedProps & { fix: Fix; trailingButton?: ReactNode };

function FixProposal({ fix, currentLayers, actions, trailingButton }: FixProposalProps): ReactElement {
  const localizer = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  return (
    <Proposal
      description={describeFix(fix, currentLayers, catalog, localizer)}
      proposal={fix}
      actions={actions}
      trailingButton={trailingButton}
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

function FixList({ fixes, ...sharedProps }: SharedProps & { fixes: Fix[] }): ReactElement {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstFix, ...otherFixes] = fixes;
  const label = t('result.fix.more', { count: otherFixes.length });
  const toggle = otherFixes.length > 0 && (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      style={styles.toggle}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text variant="label" style={styles.toggleLabel}>
        {label}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
    </Touchable>
  );
  return (
    <>
      <FixProposal fix={firstFix} {...sharedProps} trailingButton={toggle} />
      {isExpanded &&
        otherFixes.map((fix, index) => (
          <View key={index} style={styles.otherFix}>
            <Divider />
            <FixProposal fix={fix} {...sharedProps} />
          </View>
        ))}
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

type Props = { assessment: Assessment; findings: FixFindings | undefined; actions: ProposalActions };

/** What to do about a wall that is at risk. */
export function FixCard({ assessment: { input, result }, findings, actions }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="accent">
        {t('result.fix.title')}
      </Text>
      <SearchArea searchingLabel={t('result.fix.searching')} estimatedHeight={USUAL_HEIGHT} isProposal>
        {findings &&
          (findings.fixes.length > 0 ? (
            <FixList fixes={findings.fixes} currentLayers={input.layers} actions={actions} />
          ) : (
            <MissingFix result={result} maxPassingRh={findings.maxPassingRh} />
          ))}
      </SearchArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  toggleLabel: { flexShrink: 1 },
  otherFix: { gap: spacing.lg, marginTop: spacing.sm },
  roomButton: { marginTop: spacing.xs },
});
