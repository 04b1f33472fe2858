import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback } from 'react';
import { searchTargetInsulation } from '../../api/calculation';
import { describeTargetInsulation } from '../../api/report/describeTargetInsulation';
import { editWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import { LIMITS } from '../../api/wall/limits';
import type { Wall } from '../../api/wall/types';
import { getTargetUValue, U_VALUE_REFERENCES } from '../../api/wall/uValueTargets';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { QuantityField } from '../common/QuantityField';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { IconLine } from './IconLine';
import { Proposal } from './Proposal';
import { SearchArea } from './SearchArea';
import type { ProposalActions } from './useProposalActions';

const PROPOSAL_HEIGHT = 146;

type InsulationProps = { assessment: Assessment; targetUValue: number; actions: ProposalActions };

function TargetInsulation({ assessment: { input }, targetUValue, actions }: InsulationProps): ReactElement {
  const localizer = useLocalizer();
  const { t, unitSystem, fromDisplayValue } = localizer;
  const catalog = useAppSelector(selectCatalog);
  const stepMm = unitSystem === 'us' ? fromDisplayValue('thickness', 1) : undefined;
  const insulation = useSearch(
    useCallback(() => searchTargetInsulation(input, targetUValue, { stepMm }), [input, targetUValue, stepMm]),
  );
  return (
    <SearchArea searchingLabel={t('result.target.searching')} estimatedHeight={PROPOSAL_HEIGHT}>
      {insulation &&
        (insulation.status === 'found' ? (
          <Proposal
            description={describeTargetInsulation(insulation, catalog, localizer)}
            proposal={insulation}
            actions={actions}
          />
        ) : (
          <Text>{t('result.target.unreachable')}</Text>
        ))}
    </SearchArea>
  );
}

type Props = { wall: Wall; assessment: Assessment; actions: ProposalActions };

/** Sets the wall's U-value target, and proposes the insulation that reaches it. */
export function UValueTarget({ wall, assessment, actions }: Props): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const { kind, uValueTarget } = wall;
  const targetUValue = getTargetUValue(wall);
  const reference = U_VALUE_REFERENCES.find(
    ({ id }) => uValueTarget?.kind === 'reference' && id === uValueTarget.referenceId,
  );

  function showReferences(): void {
    showDialog({
      title: t('result.target.references'),
      menuItems: U_VALUE_REFERENCES.map(({ id, uValues }) => ({
        label: t(`catalog.uValueReference.${id}`),
        description: formatQuantity('uValue', uValues[kind]),
        icon: id === reference?.id ? CircleDot : Circle,
        onPress: () => dispatch(editWall({ uValueTarget: { kind: 'reference', referenceId: id } })),
      })),
    });
  }

  function setCustomTarget(uValue: number | undefined, undoKey: string): void {
    if (uValue !== undefined) {
      dispatch(editWall({ uValueTarget: { kind: 'custom', uValue } }, undoKey));
    } else if (!reference) {
      dispatch(editWall({ uValueTarget: undefined }, undoKey));
    }
  }

  return (
    <>
      <Button
        label={t('result.target.chooseReference')}
        variant="secondary"
        size="small"
        onPress={showReferences}
      />
      {reference && <IconLine icon={Info} text={t(`catalog.uValueReferenceNote.${reference.id}`)} />}
      <QuantityField
        label={t('result.target.custom')}
        hint={t(targetUValue === null ? 'result.target.intro' : 'result.target.disclaimer')}
        quantity="uValue"
        range={LIMITS.uValueTarget}
        value={uValueTarget?.kind === 'custom' ? uValueTarget.uValue : undefined}
        onChange={setCustomTarget}
        onClear={undoKey => setCustomTarget(undefined, undoKey)}
      />
      {targetUValue !== null && assessment.result.uValue > targetUValue && (
        <>
          <Divider />
          <TargetInsulation assessment={assessment} targetUValue={targetUValue} actions={actions} />
        </>
      )}
      {targetUValue !== null && (
        <Button
          label={t('result.target.remove')}
          variant="plain"
          size="small"
          onPress={() => dispatch(editWall({ uValueTarget: undefined }))}
        />
      )}
    </>
  );
}
