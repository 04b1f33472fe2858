import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, Platform, StyleSheet, View } from 'react-native';
import { groupMaterials, type MaterialSectionId } from '../../api/material/materialSections';
import { searchMaterials } from '../../api/material/searchMaterials';
import type { Material } from '../../api/material/types';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { canChooseMaterial, type LayerSlot, type MaterialPreview } from '../../api/wall/materialChoice';
import { Button } from '../common/Button';
import { SectionTitle } from '../common/Card';
import { CardSegment } from '../common/CardSegment';
import { EmptyState } from '../common/EmptyState';
import { ScrollFrame } from '../common/ScrollFrame';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { SHEET_LIST_PROPS } from './androidSheetScrolling';
import { MaterialRow } from './MaterialRow';
import { getSectionName, SectionFilter } from './SectionFilter';

/** react-native-web takes any scroll event for a drag, and would blur the search field while it filters. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
/** A keystroke waits for the batch that is being rendered. */
const ROWS_PER_BATCH = 4;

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

type Props = {
  slot: LayerSlot;
  query: string;
  /** By material id. Undefined while they are being computed. */
  previews: ReadonlyMap<string, MaterialPreview> | undefined;
  header?: ReactNode;
  onChoose(material: Material): void;
  onClearQuery(): void;
};

/** The materials that match `query` or, without one, the library in sections. */
export const MaterialList = memo(function MaterialListView(props: Props): ReactElement {
  const { slot, query, previews, header, onChoose, onClearQuery } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const catalog = useAppSelector(selectCatalog);
  const currentMaterialId = useAppSelector(
    state => selectEditedWall(state).layers.find(({ id }) => id === slot.layerId)?.materialId,
  );
  const listRef = useRef<FlatList<ListItem>>(null);
  const [sectionId, setSectionId] = useState<MaterialSectionId | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const materials = [...catalog.values()];
  const isSearching = query.trim() !== '';
  const items = isSearching
    ? createListItems(searchMaterials(materials, query))
    : groupMaterials(
        materials,
        materials.find(({ id }) => id === currentMaterialId),
      )
        .filter(section => sectionId === null || section.id === sectionId)
        .flatMap(section => createListItems(section.materials, getSectionName(section.id, localizer)));

  function showAllMaterials(): void {
    onClearQuery();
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
            onChoose={onChoose}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <ScrollFrame>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          {...SHEET_LIST_PROPS}
          ref={listRef}
          data={items}
          renderItem={renderItem}
          windowSize={3}
          maxToRenderPerBatch={ROWS_PER_BATCH}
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
      )}
    </ScrollFrame>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  hint: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  untitledGap: { height: spacing.md },
});
