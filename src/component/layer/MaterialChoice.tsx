import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, Platform, StyleSheet, View } from 'react-native';
import { groupMaterials, type MaterialSectionId } from '../../api/material/materialSections';
import { searchMaterials } from '../../api/material/searchMaterials';
import type { Material } from '../../api/material/types';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import {
  applyMaterialChoice,
  canChooseMaterial,
  type LayerSlot,
  searchMaterialPreviews,
} from '../../api/wall/materialChoice';
import { Button } from '../common/Button';
import { SectionTitle } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { layoutStyles } from '../common/layoutStyles';
import { useScrollContentProps } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { CardSegment } from '../common/CardSegment';
import { spacing } from '../theme';
import { SHEET_LIST_PROPS } from './androidSheetScrolling';
import { MaterialRow } from './MaterialRow';
import { getSectionName, SectionFilter } from './SectionFilter';

/** react-native-web takes any scroll event for a drag, and would blur the search field while it filters. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

type ListItem = { key: string; material: Material; title?: string; isFirst: boolean; isLast: boolean };

function createListItems(materials: Material[], title?: string): ListItem[] {
  return materials.map((material, index) => ({
    key: material.id,
    material,
    title,
    isFirst: index === 0,
    isLast: index === materials.length - 1,
  }));
}

type Props = LayerSlot & {
  /** Shown above the list. */
  header?: ReactNode;
  onChosen(): void;
};

/** The searchable library. Each row shows the result that choosing it gives. */
export function MaterialChoice({ layerId, layerIndex, header, onChosen }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, unitSystem } = localizer;
  const dispatch = useAppDispatch();
  const contentProps = useScrollContentProps();
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const listRef = useRef<FlatList<ListItem>>(null);
  const [query, setQuery] = useState('');
  const [sectionId, setSectionId] = useState<MaterialSectionId | null>(null);

  const slot = useMemo(() => ({ layerId, layerIndex }), [layerId, layerIndex]);
  const previews = useSearch(
    useCallback(
      () => searchMaterialPreviews(wall, slot, catalog, unitSystem),
      [wall, slot, catalog, unitSystem],
    ),
  );
  const chooseMaterial = useCallback(
    (material: Material) => {
      dispatch(editWall({ layers: applyMaterialChoice(wall.layers, slot, material, catalog, unitSystem) }));
      onChosen();
    },
    [dispatch, wall, slot, catalog, unitSystem, onChosen],
  );

  const materials = [...catalog.values()];
  const currentMaterialId = wall.layers.find(layer => layer.id === layerId)?.materialId;
  const isSearching = query.trim() !== '';
  const items = isSearching
    ? createListItems(searchMaterials(materials, query))
    : groupMaterials(
        materials,
        materials.find(({ id }) => id === currentMaterialId),
      )
        .filter(section => sectionId === null || section.id === sectionId)
        .flatMap(section => createListItems(section.materials, getSectionName(section.id, localizer)));

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showAllMaterials(): void {
    setQuery('');
    setSectionId(null);
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    const { material, title, isFirst, isLast } = item;
    return (
      <>
        {isFirst && (title ? <SectionTitle>{title}</SectionTitle> : <View style={styles.untitledGap} />)}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <MaterialRow
            material={material}
            preview={previews?.get(material.id)}
            isCurrent={material.id === currentMaterialId}
            isAllowed={canChooseMaterial(material, slot)}
            onChoose={chooseMaterial}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <>
      <View style={[layoutStyles.column, styles.search]}>
        <SearchField label={t('layer.choice.search')} query={query} onChange={changeQuery} />
      </View>
      <FlatList
        {...contentProps}
        {...SHEET_LIST_PROPS}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        windowSize={5}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {!isSearching && <SectionFilter sectionId={sectionId} onChange={setSectionId} />}
          </View>
        }
        ListFooterComponent={
          items.length > 0 ? (
            <Text variant="caption" color="secondaryText" style={styles.hint}>
              {t('layer.choice.hint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          // The wrapper does not grow, which keeps the message above the keyboard.
          <View>
            <EmptyState
              icon={isSearching ? SearchX : BookmarkPlus}
              title={t(isSearching ? 'layer.choice.noMatchTitle' : 'materials.empty.title')}
              message={t(isSearching ? 'layer.choice.noMatchMessage' : 'layer.choice.noCustomMessage')}
            >
              <Button
                label={t('layer.choice.showAll')}
                variant="secondary"
                size="small"
                onPress={showAllMaterials}
              />
            </EmptyState>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { gap: spacing.xs },
  hint: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  untitledGap: { height: spacing.md },
});
