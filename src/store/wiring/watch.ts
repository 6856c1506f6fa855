import type { Cancel } from '@services/player/ports';
import type { AppStore, RootState } from '@store/store';

/** Calls back now, and whenever the value changes. It needs no render, so it works on a locked phone. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onValue: (value: Value) => void,
): Cancel {
  let latest = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (value !== latest) {
      latest = value;
      onValue(value);
    }
  });
  onValue(latest);
  return unsubscribe;
}

export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => cancels.forEach(cancel => cancel());
}
