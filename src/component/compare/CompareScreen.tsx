import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createComparison } from '../../api/report';
import { getTotalThicknessMm, SEPARATOR } from '../../api/report/formatFigures';
import { selectCatalog } from '../../api/store/materials';
import { selectWallsByIds } from '../../api/store/walls';
import { resolveWall } from '../../api/wall/resolveWall';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/Card';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { DisclosureRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollFrame } from '../common/ScrollFrame';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppSelector } from '../common/useStore';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../theme';
import { Columns } from './Columns';
import { ComparedLayers } from './ComparedLayers';
import { ComparisonTable } from './ComparisonTable';
import { WallHeading } from './WallHeading';

const MIN_COLUMN_WIDTH = 100;
/** From the card's edge to its columns: border and padding. */
const CARD_INSET = 1 + spacing.md;
/** The index of the column headings among the scroll view's children. */
const HEADINGS_INDEX = 1;

/** True when the window or the text size leaves too little width for a column for each wall. */
function useIsStacked(wallCount: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const tableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (spacing.lg + CARD_INSET);
  return tableWidth / wallCount < MIN_COLUMN_WIDTH * fontScale;
}

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { colors } = useTheme();
  const showDialog = useShowDialog();
  const { wallIds } = route.params;
  const isStacked = useIsStacked(wallIds.length);
  const catalog = useAppSelector(selectCatalog);
  const walls = useAppSelector(state => selectWallsByIds(state, wallIds), shallowEqual);
  const comparison = useMemo(() => createComparison(walls, catalog, localizer), [walls, catalog, localizer]);
  const buildUps = useMemo(() => walls.map(wall => resolveWall(wall, catalog).layers), [walls, catalog]);

  function askForExistingWall(): void {
    showDialog({
      title: t('compare.existingQuestion'),
      menuItems: comparison.walls.slice(1).map(({ id, name, role }) => ({
        label: name,
        description: role,
        icon: ArrowLeftRight,
        onPress: () => navigation.setParams({ wallIds: [id, ...wallIds.filter(wallId => wallId !== id)] }),
      })),
    });
  }

  const shareButton = (
    <IconButton
      label={t('result.sharePdf')}
      icon={Share}
      onPress={() => navigation.navigate('PdfReport', { comparedWallIds: wallIds })}
    />
  );
  return (
    <Screen header={<Header title={comparison.title} actions={shareButton} />}>
      <ScrollFrame>
        {scrollProps => (
          <ScrollView {...scrollProps} stickyHeaderIndices={[HEADINGS_INDEX]}>
            <View>
              {comparison.notices.length > 0 && (
                <View style={styles.notice}>
                  <Banner
                    tone="warning"
                    title={t('compare.notice')}
                    message={comparison.notices.join('\n\n')}
                  />
                </View>
              )}
            </View>
            <View>
              {!isStacked && (
                <View style={[styles.headings, { backgroundColor: colors.background }]}>
                  <Columns
                    cells={comparison.walls.map(wall => (
                      <WallHeading wall={wall} />
                    ))}
                  />
                </View>
              )}
            </View>
            <ComparisonTable
              comparison={comparison}
              buildUps={buildUps}
              isStacked={isStacked}
              onChangeExisting={askForExistingWall}
            />
            <View style={styles.layers}>
              <RowGroup title={t('report.layers.title')}>
                {walls.map(({ id, name, layers }, index) => (
                  <DisclosureRow
                    key={id}
                    title={name}
                    description={
                      t('report.figure.layerCount', { count: layers.length }) +
                      SEPARATOR +
                      formatQuantity('thickness', getTotalThicknessMm(layers))
                    }
                  >
                    <ComparedLayers layers={buildUps[index]} />
                  </DisclosureRow>
                ))}
              </RowGroup>
            </View>
          </ScrollView>
        )}
      </ScrollFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.xs },
  headings: { paddingHorizontal: CARD_INSET, paddingVertical: spacing.sm },
  layers: { marginTop: spacing.md },
});
