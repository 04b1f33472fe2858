import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getKeyMonth } from '../../api/calculation';
import { MONTH_COUNT } from '../../api/calculation/calendar';
import type { MaterialCatalog } from '../../api/material/types';
import { formatMonthRuns } from '../../api/report/formatMonthRuns';
import type { Assessment } from '../../api/wall/assessment';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { ProfileDrawing } from '../drawing/ProfileDrawing';
import { WaterChart } from '../drawing/WaterChart';
import { spacing } from '../theme';
import { LayerNames } from './LayerNames';

function MonthStepper({ month, onChange }: { month: number; onChange(month: number): void }): ReactElement {
  const { t, formatMonth } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('result.profile.previousMonth')}
        icon={ChevronLeft}
        size={20}
        onPress={() => onChange(month === 1 ? MONTH_COUNT : month - 1)}
      />
      <Text
        aria-live="polite"
        variant="label"
        color="accent"
        style={[styles.month, isNarrow && styles.abbreviatedMonth]}
      >
        {formatMonth(month, isNarrow ? 'abbreviated' : 'wide')}
      </Text>
      <IconButton
        label={t('result.profile.nextMonth')}
        icon={ChevronRight}
        size={20}
        onPress={() => onChange(month === MONTH_COUNT ? 1 : month + 1)}
      />
    </View>
  );
}

type Props = { assessment: Assessment; catalog: MaterialCatalog };

/** The section drawing and the water chart, which share one selected month. */
export function ChartCards({ assessment, catalog }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [selectedMonth, setSelectedMonth] = useState<number | null>(null);
  const { input, result } = assessment;
  const month = selectedMonth ?? getKeyMonth(result);

  return (
    <>
      <Card style={styles.profileCard}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.title}>
            {t(input.kind === 'roof' ? 'result.profile.roofTitle' : 'result.profile.title')}
          </Text>
          <MonthStepper month={month} onChange={setSelectedMonth} />
        </View>
        <ProfileDrawing assessment={assessment} month={month} />
        <LayerNames layers={input.layers} catalog={catalog} />
      </Card>
      <Card>
        <Text role="heading" variant="heading">
          {t('result.waterTitle')}
        </Text>
        {result.summerMould && (
          <Text variant="label" color="risk">
            {t('result.summerMouldNote', {
              humidity: localizer.formatQuantity('percentage', result.summerMould.maxRh),
              months: formatMonthRuns(result.summerMould.months, localizer),
            })}
          </Text>
        )}
        <WaterChart result={result} selectedMonth={month} onSelectMonth={setSelectedMonth} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  profileCard: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  title: { maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -11, marginHorizontal: -14 },
  // As wide as the longest month name, so that the buttons stay under the finger.
  month: { minWidth: 78, marginHorizontal: -spacing.xs, textAlign: 'center' },
  abbreviatedMonth: { minWidth: 36 },
});
