import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { createComparison, describeSummary } from '../../api/report';
import { selectCatalog } from '../../api/store/materials';
import { selectWallById } from '../../api/store/walls';
import { getAssessment } from '../../api/wall/assessment';
import { resolveWall } from '../../api/wall/resolveWall';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/Card';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { DisclosureRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { ComparedLayers } from './ComparedLayers';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { wallIds } = route.params;
  const catalog = useAppSelector(selectCatalog);
  const walls = useAppSelector(state => wallIds.map(id => selectWallById(state, id)), shallowEqual);
  const comparison = useMemo(() => createComparison(walls, catalog, localizer), [walls, catalog, localizer]);
  const buildUps = useMemo(() => walls.map(wall => resolveWall(wall, catalog).layers), [walls, catalog]);
  const results = useMemo(() => walls.map(wall => getAssessment(wall, catalog)?.result), [walls, catalog]);

  const shareButton = (
    <IconButton
      label={t('result.sharePdf')}
      icon={Share}
      onPress={() => navigation.navigate('PdfReport', { comparedWallIds: wallIds })}
    />
  );
  return (
    <Screen header={<Header title={comparison.title} actions={shareButton} />}>
      <ScrollContent>
        {comparison.notices.length > 0 && (
          <Banner tone="warning" title={t('compare.notice')} message={comparison.notices.join('\n\n')} />
        )}
        <ComparisonTable comparison={comparison} buildUps={buildUps} results={results} />
        <RowGroup title={t('report.layers.title')}>
          {results.map((result, index) => (
            <DisclosureRow
              key={walls[index].id}
              title={walls[index].name}
              description={result && describeSummary(result, localizer)}
            >
              <ComparedLayers layers={buildUps[index]} />
            </DisclosureRow>
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
