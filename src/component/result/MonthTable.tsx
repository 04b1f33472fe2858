import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthResult, Result } from '../../api/calculation';
import { createMonthTable, type TableColumn, type TableRow } from '../../api/report';
import { SEPARATOR } from '../../api/report/formatFigures';
import { SegmentedControl } from '../common/SegmentedControl';
import { TableScroller } from '../common/TableScroller';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing, useTheme } from '../theme';

const TABS = ['layers', 'air'] as const;
type Tab = (typeof TABS)[number];

/** Eight columns do not fit a phone, so each tab shows four, by id and with their narrowest width. */
const TAB_COLUMN_WIDTHS: Record<Tab, Record<string, number>> = {
  layers: { surfaceTemp: 46, surfaceRh: 40, waterChange: 76, storedWater: 58 },
  air: { outdoorTemp: 56, outdoorRh: 48, indoorTemp: 64, indoorRh: 48 },
};
const MONTH_WIDTH = 34;
const MIN_TABLE_WIDTH = 254;

type Column = TableColumn & { cellIndex: number; width: number };

function TableHeader({ columns }: { columns: Column[] }): ReactElement {
  const { colors } = useTheme();
  const headings = [...new Set(columns.map(({ label }) => label))];
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.cells}>
        <View style={styles.monthCell} />
        {headings.map(heading => {
          const group = columns.filter(({ label }) => label === heading);
          return (
            <View key={heading} style={{ flex: group.reduce((total, { width }) => total + width, 0) }}>
              <Text
                variant="captionStrong"
                style={group.length > 1 ? [styles.groupHeading, { borderColor: colors.border }] : styles.cell}
              >
                {heading}
              </Text>
            </View>
          );
        })}
      </View>
      <View style={styles.cells}>
        <View style={styles.monthCell} />
        {columns.map(({ id, unit, width }) => (
          <Text key={id} variant="caption" color="secondaryText" style={[styles.cell, { flex: width }]}>
            {unit}
          </Text>
        ))}
      </View>
    </View>
  );
}

type MonthRowProps = { month: MonthResult; row: TableRow; columns: Column[]; isPeak: boolean };

function MonthRow({ month, row, columns, isPeak }: MonthRowProps): ReactElement {
  const { formatMonth } = useLocalizer();
  const { colors } = useTheme();
  const { label, cells, remarks } = row;
  const spokenCells = columns.map(column => `${column.label} ${cells[column.cellIndex]} ${column.unit}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spokenCells, ...remarks].join(', ')}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      <View style={styles.cells}>
        <Text variant="captionStrong" style={styles.monthCell}>
          {formatMonth(month.month, 'abbreviated')}
        </Text>
        {columns.map(({ id, cellIndex, width }) => {
          const isMarked = isPeak && id === 'storedWater';
          return (
            <Text
              key={id}
              variant={isMarked ? 'captionStrong' : 'caption'}
              color={isMarked ? 'water' : 'text'}
              isTabular
              style={[styles.cell, { flex: width }]}
            >
              {cells[cellIndex]}
            </Text>
          );
        })}
      </View>
      {remarks.length > 0 && (
        <Text variant="caption" color={month.hasSurfaceMould ? 'risk' : 'secondaryText'}>
          {remarks.join(SEPARATOR)}
        </Text>
      )}
    </View>
  );
}

export function MonthTable({ result }: { result: Result }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [tab, setTab] = useState<Tab>('layers');
  const table = createMonthTable(result, localizer);
  const widths = TAB_COLUMN_WIDTHS[tab];
  const columns = table.columns.flatMap((column, cellIndex) =>
    column.id in widths ? [{ ...column, cellIndex, width: widths[column.id] }] : [],
  );

  return (
    <>
      <SegmentedControl<Tab>
        role="tablist"
        label={t('result.monthTabs.label')}
        options={TABS.map(value => ({ value, label: t(`result.monthTabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TableScroller minWidth={MIN_TABLE_WIDTH}>
        <TableHeader columns={columns} />
        {table.rows.map((row, index) => (
          <MonthRow
            key={row.label}
            month={result.months[index]}
            row={row}
            columns={columns}
            isPeak={result.maxAccumGm2 > 0 && result.months[index].accumGm2 === result.maxAccumGm2}
          />
        ))}
      </TableScroller>
      <Text variant="caption" color="secondaryText">
        {tab === 'air' ? t('report.months.humidityNote') : table.footnotes.join(' ')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingBottom: spacing.sm },
  groupHeading: { marginLeft: spacing.sm, paddingBottom: 2, borderBottomWidth: 1, textAlign: 'center' },
  row: { paddingVertical: 7, borderTopWidth: 1 },
  cells: { flexDirection: 'row' },
  monthCell: { flex: MONTH_WIDTH },
  cell: { textAlign: 'right' },
});
