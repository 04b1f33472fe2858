import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchTargetInsulation } from '../../api/calculation';
import { describeTargetInsulation } from '../../api/report/describeTargetInsulation';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import { getThicknessOptions } from '../../api/wall/fixFindings';
import { LIMITS } from '../../api/wall/limits';
import { getTargetUValue, listUValueReferences } from '../../api/wall/uValueTargets';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { QuantityField } from '../common/QuantityField';
import { ActionRow } from '../common/Row';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { IconLine } from './IconLine';
import { Proposal } from './Proposal';
import { SearchArea } from './SearchArea';
import type { ProposalActions } from './useProposalActions';

const PROPOSAL_HEIGHT = 152;

type InsulationProps = { assessment: Assessment; targetUValue: number; actions: ProposalActions };

function TargetInsulation({ assessment: { input }, targetUValue, actions }: InsulationProps): ReactElement {
  const localizer = useLocalizer();
  const { t, unitSystem } = localizer;
  const catalog = useAppSelector(selectCatalog);
  const insulation = useSearch(
    useCallback(
      () => searchTargetInsulation(input, targetUValue, getThicknessOptions(unitSystem)),
      [input, targetUValue, unitSystem],
    ),
  );
  return (
    <SearchArea searchingLabel={t('result.target.searching')} estimatedHeight={PROPOSAL_HEIGHT} isProposal>
      {insulation &&
        (insulation.status === 'found' ? (
          <Proposal
            description={describeTargetInsulation(insulation, input.layers, catalog, localizer)}
            proposal={insulation}
            actions={actions}
          />
        ) : (
          <Text>{t('result.target.unreachable')}</Text>
        ))}
    </SearchArea>
  );
}

type Props = { assessment: Assessment; actions: ProposalActions };

/** Sets the wall's U-value target, and proposes the insulation that reaches it. */
export function UValueTarget({ assessment, actions }: Props): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  // The field needs the wall of this keystroke; `assessment` is deferred.
  const wall = useAppSelector(selectEditedWall);
  const { kind, uValueTarget } = wall;
  const typingRef = useRef<{ undoKey: string; initialTarget: typeof uValueTarget }>(undefined);
  const targetUValue = getTargetUValue(wall);
  const references = listUValueReferences(useAppSelector(state => state.settings.deviceLocale.countryCode));
  const reference = references.find(
    ({ id }) => uValueTarget?.kind === 'reference' && id === uValueTarget.referenceId,
  );

  function showReferences(): void {
    showDialog({
      title: t('result.target.references'),
      menuItems: references.map(({ id, uValues }) => ({
        label: t(`catalog.uValueReference.${id}`),
        description: formatQuantity('uValue', uValues[kind]),
        icon: id === reference?.id ? CircleDot : Circle,
        onPress: () => dispatch(editWall({ uValueTarget: { kind: 'reference', referenceId: id } })),
      })),
    });
  }

  function setCustomTarget(uValue: number | undefined, undoKey: string): void {
    if (typingRef.current?.undoKey !== undoKey) {
      typingRef.current = { undoKey, initialTarget: uValueTarget };
    }
    // An empty or invalid field returns to the reference that was chosen before typing began.
    const { initialTarget } = typingRef.current;
    const fallbackTarget = initialTarget?.kind === 'reference' ? initialTarget : undefined;
    dispatch(
      editWall({ uValueTarget: uValue === undefined ? fallbackTarget : { kind: 'custom', uValue } }, undoKey),
    );
  }

  return (
    <>
      <View>
        <Divider />
        <ActionRow
          title={
            reference ? t(`catalog.uValueReference.${reference.id}`) : t('result.target.chooseReference')
          }
          titleColor="accent"
          onPress={showReferences}
        />
        {reference && <IconLine icon={Info} text={t(`catalog.uValueReferenceNote.${reference.id}`)} />}
      </View>
      {targetUValue !== null && assessment.result.uValue > targetUValue && (
        <>
          <Divider />
          <TargetInsulation assessment={assessment} targetUValue={targetUValue} actions={actions} />
        </>
      )}
      <Divider />
      <QuantityField
        label={t('result.target.custom')}
        hint={t(targetUValue === null ? 'result.target.intro' : 'result.target.disclaimer')}
        quantity="uValue"
        range={LIMITS.uValueTarget}
        value={uValueTarget?.kind === 'custom' ? uValueTarget.uValue : undefined}
        onChange={setCustomTarget}
        onClear={undoKey => setCustomTarget(undefined, undoKey)}
      />
      {targetUValue !== null && (
        <Button
          label={t('result.target.remove')}
          variant="plain"
          size="small"
          style={styles.removeButton}
          onPress={() => dispatch(editWall({ uValueTarget: undefined }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm } });
