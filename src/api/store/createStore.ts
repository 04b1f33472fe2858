import { configureStore, createListenerMiddleware, type Middleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { Repositories } from '../storage/types';
import { editorSlice, flushEdits, wallEdited } from './editor';
import { materialsSlice } from './materials';
import { pdfDetailsSlice } from './pdfDetails';
import { readDeviceLocale, settingsSlice } from './settings';
import type { AppDispatch, RootState, ThunkDependencies } from './types';
import { wallsSlice } from './walls';

/** Long enough to write one drag once, too short for a user to quit within it. */
const AUTOSAVE_DELAY_MS = 150;

type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

function createAutosaveMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: wallEdited,
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(AUTOSAVE_DELAY_MS);
      await dispatch(flushEdits());
    },
  });
  return listener.middleware;
}

function createThunkDependencies(services: Services): ThunkDependencies {
  let repositories: Promise<Repositories> | undefined;
  return {
    services,
    getRepositories() {
      repositories ??= services.openRepositories().catch(error => {
        repositories = undefined;
        throw error;
      });
      return repositories;
    },
  };
}

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: {
      editor: editorSlice.reducer,
      materials: materialsSlice.reducer,
      pdfDetails: pdfDetailsSlice.reducer,
      settings: settingsSlice.reducer,
      walls: wallsSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createThunkDependencies(services) },
        // Both development checks traverse every loaded wall at each step of a drag.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAutosaveMiddleware()),
  });
  store.dispatch(readDeviceLocale());
  return store;
}
