import { memo, type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { type ImportPlan, PLAN_ACTIONS, type PlanAction } from '../../api/backup/planImport';
import { createMaterialCatalog } from '../../api/material/catalog';
import type { CustomMaterial } from '../../api/material/types';
import type { Wall } from '../../api/wall/types';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { ScrollFrame } from '../common/ScrollFrame';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';
import { ImportedMaterialRow, ImportedWallRow } from './ImportRows';
import type { PlannedImport } from './useImportFile';

/** Each row assesses and draws a wall, so fewer are kept than the default of 21 screens. */
const RENDERED_SCREEN_COUNT = 3;
const VISIBLE_ROW_COUNT = 8;

type PlanSection = { key: PlanAction; data: (Wall | CustomMaterial)[] };

function createSections({ walls, materials }: ImportPlan): PlanSection[] {
  return PLAN_ACTIONS.map(key => ({
    key,
    data: [...walls, ...materials].filter(({ action }) => action === key).map(({ record }) => record),
  }));
}

/** Every record of the file, grouped by what the import does with it. */
export const ImportPlanList = memo(function ImportPlanListView({
  fileName,
  plan,
}: PlannedImport): ReactElement {
  const sections = useMemo(() => createSections(plan), [plan]);
  // A file holds every custom material that its walls use.
  const catalog = useMemo(() => createMaterialCatalog(plan.materials.map(({ record }) => record)), [plan]);
  return (
    <ScrollFrame>
      {scrollProps => (
        <SectionList
          {...scrollProps}
          sections={sections.filter(({ data }) => data.length > 0)}
          initialNumToRender={VISIBLE_ROW_COUNT}
          maxToRenderPerBatch={3}
          windowSize={RENDERED_SCREEN_COUNT}
          stickySectionHeadersEnabled={false}
          keyExtractor={(_record, index) => String(index)}
          ListHeaderComponent={<PlanSummary fileName={fileName} sections={sections} />}
          renderSectionHeader={({ section }) => <SectionHeader action={section.key} />}
          renderItem={({ item }) =>
            'layers' in item ? (
              <ImportedWallRow wall={item} catalog={catalog} />
            ) : (
              <ImportedMaterialRow material={item} />
            )
          }
        />
      )}
    </ScrollFrame>
  );
});

function PlanSummary({ fileName, sections }: { fileName: string; sections: PlanSection[] }): ReactElement {
  const { t, formatValue } = useLocalizer();
  const filledSections = sections.filter(({ data }) => data.length > 0);
  return (
    <Card>
      <Text variant="heading">{fileName}</Text>
      <View style={layoutStyles.wrappingRow}>
        {sections.map(({ key, data }) => (
          <View key={key} accessible style={styles.count}>
            <Text variant="figure" color={key === 'skip' || data.length === 0 ? 'secondaryText' : 'accent'}>
              {formatValue('count', data.length)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t(`backup.import.action.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      {filledSections.every(({ key }) => key === 'skip') && (
        <Banner
          tone="info"
          message={t(filledSections.length === 0 ? 'backup.import.noRecords' : 'backup.import.nothingNew')}
        />
      )}
    </Card>
  );
}

function SectionHeader({ action }: { action: PlanAction }): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="heading">
        {t(`backup.import.action.${action}`)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t(`backup.import.explanation.${action}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '28%' },
  sectionHeader: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
});
