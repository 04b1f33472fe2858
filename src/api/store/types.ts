import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { Repositories } from '../storage/types';
import type { EditorState } from './editor';
import type { MaterialsState } from './materials';
import type { PdfDetailsState } from './pdfDetails';
import type { SettingsState } from './settings';
import type { WallsState } from './walls';

export type RootState = {
  editor: EditorState;
  materials: MaterialsState;
  pdfDetails: PdfDetailsState;
  settings: SettingsState;
  walls: WallsState;
};

export type ThunkDependencies = {
  services: Services;
  /** Opens the database on the first call, and again after a failure. */
  getRepositories(): Promise<Repositories>;
};

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Return = void> = ThunkAction<Return, RootState, ThunkDependencies, UnknownAction>;
