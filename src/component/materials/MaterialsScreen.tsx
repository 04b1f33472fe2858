import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { getBuiltInMaterial } from '../../api/material/builtInMaterials';
import type { CustomMaterial } from '../../api/material/types';
import { describeMaterialFigures } from '../../api/report';
import { SEPARATOR } from '../../api/report/formatFigures';
import { selectCustomMaterials } from '../../api/store/materials';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { CardSegment } from '../common/CardSegment';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { ActionRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollFrame } from '../common/ScrollFrame';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { MaterialTile } from './MaterialTile';

const ILLUSTRATED_MATERIAL_IDS = ['solid_brick', 'stone_wool', 'eps', 'softwood'];

function EmptyList(): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      title={t('materials.empty.title')}
      message={t('materials.empty.message')}
      illustration={
        <View style={styles.illustration}>
          {ILLUSTRATED_MATERIAL_IDS.map(id => (
            <MaterialTile key={id} material={getBuiltInMaterial(id)} />
          ))}
        </View>
      }
    />
  );
}

export function MaterialsScreen({ navigation }: ScreenProps<'Materials'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isNarrowLayout = useIsNarrowLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  const materials = useAppSelector(selectCustomMaterials);
  const unreadableCount = useAppSelector(state => state.materials.unreadableCount);
  const newestFirst = useMemo(() => [...materials].reverse(), [materials]);

  function renderMaterial({ item, index }: ListRenderItemInfo<CustomMaterial>): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === materials.length - 1}>
        <View style={styles.row}>
          <ActionRow
            title={item.name}
            description={
              t(`catalog.category.${item.category}`) +
              (isNarrowLayout ? '\n' : SEPARATOR) +
              describeMaterialFigures(item, localizer)
            }
            leading={!isTextOnlyLayout && <MaterialTile material={item} />}
            hasChevron={!isNarrowLayout}
            onPress={() => navigation.navigate('MaterialForm', { materialId: item.id })}
          />
        </View>
      </CardSegment>
    );
  }

  return (
    <Screen
      header={<Header title={t('materials.title')} />}
      footer={
        <Footer variant="plain">
          <Button
            label={t('materials.add')}
            icon={Plus}
            onPress={() => navigation.navigate('MaterialForm', {})}
          />
        </Footer>
      }
    >
      <ScrollFrame>
        {scrollProps => (
          <FlatList
            {...scrollProps}
            data={newestFirst}
            renderItem={renderMaterial}
            ListEmptyComponent={EmptyList}
            ListHeaderComponent={
              unreadableCount > 0 ? (
                <Banner tone="warning" message={t('materials.unreadable', { count: unreadableCount })} />
              ) : null
            }
            ListHeaderComponentStyle={styles.banner}
          />
        )}
      </ScrollFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.lg },
  row: { paddingHorizontal: spacing.md },
  banner: { marginBottom: spacing.md },
});
