import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import station from '@station';
import type { Caption } from '@customTypes/player';
import type { ScheduleSnapshot } from '@customTypes/schedule';
import type { StreamSource } from '@customTypes/station';
import { wantsSound } from '@services/player/machine';
import { pickStream } from '@services/player/route';
import { whatsOn } from '@services/timetable/whatsOn';
import { wallMinute } from '@utils/wallClock';
import type { RootState } from './store';

/** Keeps the latest result only. The default would keep one for every tick of the clock. */
const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export const selectSnapshot = (state: RootState): ScheduleSnapshot | null =>
  state.schedule.snapshot;

export const selectRefreshing = (state: RootState): boolean =>
  state.schedule.refresh === 'running';

export const selectRestored = (state: RootState): boolean =>
  state.schedule._persist?.rehydrated ?? false;

/** With no snapshot: whether one may still be on its way. */
export const selectAwaitingSchedule = (state: RootState): boolean =>
  selectRefreshing(state) ||
  (state.schedule.refresh === 'untried' &&
    !(selectRestored(state) && state.player.offline));

export const selectWantsSound = (state: RootState): boolean =>
  wantsSound(state.player.status);

export const selectChosenStream = (state: RootState): StreamSource =>
  pickStream(station.streams, state.preferences.streamSourceId);

// Not worked out until there is a schedule: the first use of a time zone is slow.
const selectStationMinute = derive(
  [selectSnapshot, (state: RootState) => state.session.now],
  (snapshot, now) => snapshot && wallMinute(now, station.timezone),
);

/** The schedule at this minute. Null without a snapshot, or without the station's time. */
export const selectTimetable = derive(
  [selectSnapshot, selectStationMinute],
  (snapshot, minute) =>
    snapshot && minute !== null
      ? { snapshot, minute, ...whatsOn(snapshot, minute) }
      : null,
);

export const selectCaption = derive(
  [(state: RootState) => selectTimetable(state)?.current?.airing.show],
  (show): Caption =>
    show
      ? { title: show.title, artist: show.djNames.join(', ') || station.name }
      : { title: station.name, artist: station.frequency },
);
