import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createMaterialCatalog } from '../material/catalog';
import type { CustomMaterial } from '../material/types';
import type { AppThunk, RootState } from './types';
import { selectUnwrittenWalls } from './walls';

export type MaterialsState = { materials: CustomMaterial[]; unreadableCount: number };

const initialState: MaterialsState = { materials: [], unreadableCount: 0 };

export const materialsSlice = createSlice({
  name: 'materials',
  initialState,
  reducers: {
    materialsLoaded(_state, { payload }: PayloadAction<MaterialsState>) {
      return payload;
    },
    materialSaved(state, { payload: material }: PayloadAction<CustomMaterial>) {
      const index = state.materials.findIndex(({ id }) => id === material.id);
      state.materials[index === -1 ? state.materials.length : index] = material;
    },
    materialDeleted(state, { payload: materialId }: PayloadAction<string>) {
      state.materials = state.materials.filter(({ id }) => id !== materialId);
    },
  },
});

const { materialsLoaded, materialSaved, materialDeleted } = materialsSlice.actions;

export function selectCustomMaterials(state: RootState): CustomMaterial[] {
  return state.materials.materials;
}

export const selectCatalog = createSelector([selectCustomMaterials], createMaterialCatalog);

export function loadCustomMaterials(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const repositories = await getRepositories();
    dispatch(materialsLoaded(await repositories.listCustomMaterials()));
  };
}

/** Rejects when the write fails; the catalog is then unchanged. */
export function saveCustomMaterial(material: CustomMaterial): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const repositories = await getRepositories();
    await repositories.saveCustomMaterial(material);
    dispatch(materialSaved(material));
  };
}

/** The names of all walls that use the material, stored or not yet written. */
export function listWallNamesUsingMaterial(materialId: string): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { getRepositories }) => {
    const repositories = await getRepositories();
    const storedNames = await repositories.listWallNamesUsingMaterial(materialId);
    const unwrittenNames = selectUnwrittenWalls(getState())
      .filter(wall => wall.layers.some(layer => layer.materialId === materialId))
      .map(wall => wall.name);
    return [...storedNames, ...unwrittenNames.filter(name => !storedNames.includes(name))];
  };
}

/** Check `listWallNamesUsingMaterial` first. Rejects when the database refuses. */
export function deleteCustomMaterial(materialId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getRepositories }) => {
    const repositories = await getRepositories();
    await repositories.deleteCustomMaterial(materialId);
    dispatch(materialDeleted(materialId));
  };
}
