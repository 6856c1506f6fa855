import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer, Slice } from '@reduxjs/toolkit';
import {
  persistReducer,
  type PersistedState,
  type PersistState,
} from 'redux-persist';
import { FORMAT_VERSION, type Fields } from './storedFormat';

/** redux-persist would drop a whole record for one bad field in it. */
function parseOrSkip(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return {};
  }
}

/** Saves a slice's fields under its own key. A field that comes back damaged keeps its default. */
export function persisted<State extends object>(
  slice: Pick<Slice<State>, 'name' | 'reducer' | 'getInitialState'>,
  fields: Fields,
  onWriteFailure: () => void,
  whenToRestore = (): Promise<void> => Promise.resolve(),
): Reducer<State & { _persist: PersistState }> {
  function restore(stored: State, _before: State, current: State): State {
    const initial = slice.getInitialState();
    // Whatever was set while storage was still being read is newer than what it held.
    const usable = (Object.keys(fields) as (keyof State & string)[])
      .filter(
        name =>
          current[name] === initial[name] && fields[name]?.is(stored[name]),
      )
      .map(name => [name, stored[name]]);
    return { ...current, ...Object.fromEntries(usable) };
  }

  const config = {
    key: slice.name,
    version: FORMAT_VERSION,
    storage: AsyncStorage,
    whitelist: Object.keys(fields),
    deserialize: parseOrSkip,
    migrate: (stored: PersistedState) => whenToRestore().then(() => stored),
    stateReconciler: restore,
    // On a timeout redux-persist writes the defaults over what slow storage still holds.
    timeout: 0,
    writeFailHandler: onWriteFailure,
  };
  return persistReducer(config, slice.reducer);
}
