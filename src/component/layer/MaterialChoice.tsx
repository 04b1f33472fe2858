import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Material } from '../../api/material/types';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { applyMaterialChoice, type LayerSlot, searchMaterialPreviews } from '../../api/wall/materialChoice';
import { layoutStyles } from '../common/layoutStyles';
import { SearchField } from '../common/SearchField';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { MaterialList } from './MaterialList';

type Props = LayerSlot & {
  /** Shown above the list. */
  header?: ReactNode;
  onChosen(): void;
};

/** The searchable library. Each row shows the result that choosing it gives. */
export function MaterialChoice({ layerId, layerIndex, header, onChosen }: Props): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const dispatch = useAppDispatch();
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const [query, setQuery] = useState('');
  // A keystroke shows at once, and the list follows.
  const deferredQuery = useDeferredValue(query);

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
  const clearQuery = useCallback(() => setQuery(''), []);

  return (
    <>
      <View style={[layoutStyles.column, styles.search]}>
        <SearchField label={t('layer.choice.search')} query={query} onChange={setQuery} />
      </View>
      <MaterialList
        slot={slot}
        query={deferredQuery}
        previews={previews}
        header={header}
        onChoose={chooseMaterial}
        onClearQuery={clearQuery}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
