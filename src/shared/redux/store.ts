import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import {
  createMigrate,
  type MigrationManifest,
  type Persistor,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import { draftsReducer } from './reducers/draftsReducer';
import { outboxReducer } from './reducers/outboxReducer';
import { savedCopiesReducer } from './reducers/savedCopiesReducer';
import { sessionReducer } from './reducers/sessionReducer';

/** Raise it, with a migration, whenever the shape of anything saved changes after a release. */
const SAVED_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const unsentReducer = combineReducers({
  outbox: outboxReducer,
  drafts: draftsReducer,
});

/** The store, once it holds what the vault had saved. */
export const openStore = async (vault: Storage) => {
  const latestWrites = new Map<string, Promise<void>>();
  const storage: Storage = {
    ...vault,
    setItem: (name, text) => {
      latestWrites.set(name, vault.setItem(name, text));
      return latestWrites.get(name);
    },
  };

  const savedAs = (key: string) => ({
    key,
    keyPrefix: '',
    storage,
    version: SAVED_VERSION,
    migrate: createMigrate(MIGRATIONS),
    timeout: 0,
    writeFailHandler: () => console.warn(`Could not save ${key} on this phone`),
  });

  const store = configureStore({
    reducer: combineReducers({
      session: persistReducer(savedAs('session'), sessionReducer),
      saved: persistReducer(savedAs('saved'), savedCopiesReducer),
      unsent: persistReducer<ReturnType<typeof unsentReducer>>(
        savedAs('unsent'),
        unsentReducer,
      ),
    }),
    // redux-persist's actions carry functions, and the saved copies are too large to walk.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const opening: Persistor = persistStore(store, null, () =>
      resolve(opening),
    );
  });

  /** Writes what is waiting. Unlike redux-persist's flush, it rejects if unsent work wasn't stored. */
  const saveNow = async () => {
    await persistor.flush();
    await latestWrites.get('unsent');
  };

  return { store, saveNow };
};

export type AppStore = Awaited<ReturnType<typeof openStore>>['store'];
export type RootState = ReturnType<AppStore['getState']>;

export const useAppSelector = useSelector.withTypes<RootState>();
