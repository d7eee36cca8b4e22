import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Middleware,
} from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { createDatabase } from '@/database/createDatabase';
import type { PlatformServices, Services } from '@/services';

import { api } from './api';
import { startReconciliation } from './reconciliation/startReconciliation';
import { blockerSlice } from './slices/blocker';
import { environmentSlice } from './slices/environment';
import { settingsSlice } from './slices/settings';
import { timetableSlice } from './slices/timetable';
import type { AppStore, RootState } from './types';

export interface AppRuntime {
  services: Services;
  store: AppStore;
  persistor: Persistor;
  /** Resolves when the stored Settings are in the store. */
  rehydration: Promise<void>;
  /** Resolves when the notifications and the blocker reflect the actions dispatched so far. */
  waitForReconciliation: () => Promise<void>;
}

function createStore(services: Services, listenerMiddleware: Middleware): AppStore {
  // A rehydration timeout would replace the stored Settings with the defaults; 0 disables it.
  const persistConfig = { key: settingsSlice.name, storage: services.settingsStorage, timeout: 0 };

  const reducer = combineReducers({
    api: api.reducer,
    blocker: blockerSlice.reducer,
    environment: environmentSlice.reducer,
    settings: persistReducer(persistConfig, settingsSlice.reducer),
    timetable: timetableSlice.reducer,
  });

  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every cached query result on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
    // By default, a query's result waits for the next animation frame before it renders.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export function createRuntime(platformServices: PlatformServices): AppRuntime {
  const { openSqlConnection, ...otherServices } = platformServices;
  const services = { ...otherServices, database: createDatabase(openSqlConnection) };
  const listenerMiddleware = createListenerMiddleware<RootState>();
  const store = createStore(services, listenerMiddleware.middleware);
  const waitForReconciliation = startReconciliation(services, store, listenerMiddleware);
  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  return { services, store, persistor, rehydration, waitForReconciliation };
}
