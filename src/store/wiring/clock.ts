import type { Cancel, Timers } from '@services/player/ports';
import { selectWantsSound } from '@store/selectors';
import { clockTicked } from '@store/session';
import type { AppStore } from '@store/store';
import { cancelAll, watch } from './watch';

const TICK = 30_000;

/**
 * Ticks on every half minute of the wall clock, which takes in every slot boundary, and at
 * once on coming to the foreground. It rests while nothing is seen or heard.
 */
export function runClock(store: AppStore, timers: Timers): Cancel {
  let cancelTick: Cancel | undefined;

  function tick(): void {
    const now = timers.now();
    cancelTick = timers.after(TICK - (now % TICK), tick);
    store.dispatch(clockTicked(now));
  }

  const unwatch = watch(
    store,
    state =>
      state.session.foreground ? 'seen' : selectWantsSound(state) && 'heard',
    audience => {
      cancelTick?.();
      if (audience) {
        tick();
      }
    },
  );
  return cancelAll(unwatch, () => cancelTick?.());
}
