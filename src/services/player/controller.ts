import { shallowEqual } from 'react-redux';
import type { PlayerState } from '@customTypes/player';
import type { StreamSource } from '@customTypes/station';
import {
  advance,
  initialMachine,
  isOffline,
  wantsSound,
  type Machine,
  type MachineEvent,
} from './machine';
import type { Cancel, Connectivity, Engine, Timers } from './ports';
import { summarize } from './summary';

export interface PlayerParts {
  streams: StreamSource[];
  engine: Engine;
  timers: Timers;
  connectivity: Connectivity;
  onChange(state: PlayerState): void;
}

export interface Player {
  play(): void;
  stop(): void;
  choose(streamId: string | null): void;
  /** Starts listening to the engine and the network. Cancelling also stops the sound. */
  attach(): Cancel;
}

/** Feeds events to the machine, and makes the engine and the timer match each new state. */
export function createPlayer({
  streams,
  engine,
  timers,
  connectivity,
  onChange,
}: PlayerParts): Player {
  let state = initialMachine(streams);
  let cancelAlarm: Cancel | undefined;
  const queue: MachineEvent[] = [];
  let busy = false;

  function driveEngine(before: Machine): void {
    if (state.attempt !== before.attempt) {
      engine.connect(state.attempt, state.route.stream);
    } else if (wantsSound(before.phase) && !wantsSound(state.phase)) {
      engine.stop();
    } else if (before.link && !state.link) {
      engine.hold();
    }
  }

  function rearm(): void {
    cancelAlarm?.();
    cancelAlarm = undefined;
    if (state.alarm) {
      cancelAlarm = timers.after(state.alarm.delay, () =>
        send({ type: 'alarm' }),
      );
      // A backgrounded app can miss the news that the network is back.
      if (isOffline(state)) {
        connectivity.recheck();
      }
    }
  }

  function handle(event: MachineEvent): void {
    const before = state;
    state = advance(before, event, timers.now());
    driveEngine(before);
    if (state.alarm !== before.alarm) {
      rearm();
    }
    const summary = summarize(state);
    if (!shallowEqual(summary, summarize(before))) {
      onChange(summary);
    }
  }

  /** Handling one event can raise another, which waits its turn. */
  function send(event: MachineEvent): void {
    queue.push(event);
    if (busy) {
      return;
    }
    busy = true;
    try {
      for (let next = queue.shift(); next; next = queue.shift()) {
        handle(next);
      }
    } finally {
      busy = false;
    }
  }

  return {
    play: () => send({ type: 'play' }),
    stop: () => send({ type: 'pause' }),
    choose: streamId => send({ type: 'choose', streamId }),
    attach() {
      const leaveEngine = engine.listen(send);
      const leaveNetwork = connectivity.listen(network =>
        send({ type: 'network', network }),
      );
      return () => {
        leaveEngine();
        leaveNetwork();
        send({ type: 'pause' });
      };
    },
  };
}
