import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isNearMiss, isPassing, type Result } from '../../api/calculation';
import { createMethodSection, describeNotes, describeOmissions, type KeyFigure } from '../../api/report';
import { createClimateSection, createRoomSection } from '../../api/report/createConditions';
import { joinWithoutBreak, SEPARATOR } from '../../api/report/formatFigures';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import { getLocationLabel } from '../../api/wall/location';
import type { Wall } from '../../api/wall/types';
import { Card, RowGroup } from '../common/Card';
import { DisclosureRow } from '../common/Row';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { IconLine } from './IconLine';
import { MonthTable } from './MonthTable';
import { SafetyMarginDetails } from './SafetyMargin';
import type { ProposalActions } from './useProposalActions';
import { UValueTarget } from './UValueTarget';

/** From this text scale on, a value stands below its label. */
const STACKED_FONT_SCALE = 1.3;

function NotesCard({ assessment }: { assessment: Assessment }): ReactElement | null {
  const localizer = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  const { notes } = describeNotes(assessment, catalog, localizer);
  if (notes.length === 0) {
    return null;
  }
  return (
    <Card style={styles.list}>
      <Text role="heading" variant="heading">
        {localizer.t('report.notes')}
      </Text>
      {notes.map(note => (
        <IconLine key={note} icon={Info} text={note} />
      ))}
    </Card>
  );
}

function Conditions({ wall, result }: { wall: Wall; result: Result }): ReactElement {
  const localizer = useLocalizer();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const sections = [createClimateSection(wall, localizer), createRoomSection(wall, result, localizer)];
  return (
    <View style={styles.list}>
      {sections
        .flatMap(section => section.items)
        .map(({ label, value }) => (
          <View key={label} accessible style={!isStacked && styles.fact}>
            <Text variant="caption" color="secondaryText" style={!isStacked && styles.factLabel}>
              {label}
            </Text>
            <Text variant="caption" style={!isStacked && styles.factValue}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

/** The target and the distance to it. Its source, which ends `detail`, shows once the row is open. */
function summariseTarget({ value, unit, detail }: KeyFigure): string {
  const [distance] = detail.split(SEPARATOR);
  return joinWithoutBreak(value, unit) + SEPARATOR + distance;
}

type Props = { wall: Wall; assessment: Assessment; targetFigure?: KeyFigure; actions: ProposalActions };

/** The notes, the details that open on demand, and the disclaimer. */
export function ResultDetails({ wall, assessment, targetFigure, actions }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { result } = assessment;
  const omissions = describeOmissions(localizer);
  const method = createMethodSection(localizer);
  const disclaimer = t('report.method.disclaimer');
  const conditionsSummary = [
    wall.climateOverride ? t('result.ownClimate') : getLocationLabel(wall.location, localizer),
    t(`catalog.room.${wall.room.typeId}`),
  ].join(SEPARATOR);

  return (
    <>
      <NotesCard assessment={assessment} />
      <RowGroup>
        <DisclosureRow
          title={t('report.figure.target')}
          description={targetFigure ? summariseTarget(targetFigure) : t('result.target.none')}
        >
          <UValueTarget assessment={assessment} actions={actions} />
        </DisclosureRow>
        {!isPassing(result.verdict) && !isNearMiss(result) && (
          <DisclosureRow title={t('result.margin.title')}>
            <SafetyMarginDetails assessment={assessment} />
          </DisclosureRow>
        )}
        <DisclosureRow title={t('report.months.title')}>
          <MonthTable result={result} />
        </DisclosureRow>
        <DisclosureRow title={t('result.conditions')} description={conditionsSummary}>
          <Conditions wall={wall} result={result} />
        </DisclosureRow>
        <DisclosureRow title={omissions.title}>
          <View style={styles.list}>
            {omissions.items.map(item => (
              <IconLine key={item} icon={Minus} text={item} />
            ))}
          </View>
        </DisclosureRow>
        <DisclosureRow title={method.title}>
          {method.items
            .filter(item => item !== disclaimer)
            .map(item => (
              <Text key={item} variant="caption">
                {item}
              </Text>
            ))}
        </DisclosureRow>
      </RowGroup>
      <Text variant="caption" color="secondaryText" style={styles.disclaimer}>
        {disclaimer}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.md },
  factLabel: { flex: 5 },
  factValue: { flex: 6 },
  disclaimer: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
