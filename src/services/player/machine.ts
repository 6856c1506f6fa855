import type { FaultKind } from '@customTypes/player';
import type { StreamSource } from '@customTypes/station';
import { POLICY } from './policy';
import type { EngineEvent, Report } from './ports';
import { lighterStream, nextTry, pickStream, type Route } from './route';

// docs/playback.md has the diagram.
type StoppedPhase = 'idle' | 'paused' | 'error';
export type Phase =
  StoppedPhase | 'connecting' | 'playing' | 'buffering' | 'waiting' | 'offline';

export type MachineEvent =
  | EngineEvent
  | { type: 'alarm' }
  | { type: 'network'; network: string }
  | { type: 'choose'; streamId: string | null };

export interface Machine {
  streams: StreamSource[];
  chosen: StreamSource;
  network: string;
  phase: Phase;
  route: Route;
  /** The route before the latest failure, while the network may yet prove to be its cause. */
  refund: Route | null;
  /** The number of the latest connection. */
  attempt: number;
  /** That connection, while it is open. */
  link: { steady: boolean; stalledFor: number } | null;
  /** The one timer. Its meaning depends on the phase. */
  alarm: { setAt: number; delay: number } | null;
  /** The last press, or the moment sound last stopped. */
  silentSince: number;
  ranDryAt: number[];
  errorKind: FaultKind | 'none';
  pausedAt: number | null;
}

export function initialMachine(streams: StreamSource[]): Machine {
  const chosen = pickStream(streams, null);
  return {
    streams,
    chosen,
    network: 'unknown',
    phase: 'idle',
    route: { stream: chosen, failures: 0 },
    refund: null,
    attempt: 0,
    link: null,
    alarm: null,
    silentSince: 0,
    ranDryAt: [],
    errorKind: 'none',
    pausedAt: null,
  };
}

/** Whether the listener wants sound in this phase, whatever the engine is doing. */
export function wantsSound(phase: Phase): boolean {
  return phase !== 'idle' && phase !== 'paused' && phase !== 'error';
}

export function isOffline(state: Machine): boolean {
  return state.network === 'none';
}

function enter(
  state: Machine,
  phase: Phase,
  delay: number,
  now: number,
): Machine {
  return { ...state, phase, alarm: { setAt: now, delay } };
}

/** The one way to stop. */
function halt(
  state: Machine,
  phase: StoppedPhase,
  errorKind: Machine['errorKind'],
  now: number,
): Machine {
  const pausedAt = phase === 'paused' ? now : null;
  return {
    ...state,
    phase,
    errorKind,
    pausedAt,
    link: null,
    alarm: null,
    refund: null,
  };
}

function abandon(state: Machine, now: number): Machine {
  return halt(state, 'paused', 'network', now);
}

function wasAbandoned(state: Machine): boolean {
  return state.phase === 'paused' && state.errorKind !== 'none';
}

function pastDeadline(state: Machine, now: number): boolean {
  // The distance, so that a clock set backwards cannot put the deadline off.
  return Math.abs(now - state.silentSince) >= POLICY.deadline;
}

/** The one way to connect. */
function connect(state: Machine, now: number): Machine {
  if (pastDeadline(state, now)) {
    return abandon(state, now);
  }
  const link = { steady: false, stalledFor: 0 };
  return enter(
    { ...state, link, attempt: state.attempt + 1 },
    'connecting',
    POLICY.silenceLimit,
    now,
  );
}

function awaitNetwork(state: Machine, now: number): Machine {
  return pastDeadline(state, now)
    ? abandon(state, now)
    : enter({ ...state, link: null }, 'offline', POLICY.offlinePulse, now);
}

function rejoin(state: Machine, now: number): Machine {
  return isOffline(state) ? awaitNetwork(state, now) : connect(state, now);
}

function fromChosen(state: Machine): Machine {
  return {
    ...state,
    route: { stream: state.chosen, failures: 0 },
    refund: null,
    ranDryAt: [],
  };
}

function play(state: Machine, now: number): Machine {
  return wantsSound(state.phase)
    ? state
    : connect(
        {
          ...fromChosen(state),
          silentSince: now,
          errorKind: 'none',
          pausedAt: null,
        },
        now,
      );
}

function pause(state: Machine, now: number): Machine {
  return state.phase === 'idle' || state.phase === 'paused'
    ? state
    : halt(state, 'paused', 'none', now);
}

function fail(state: Machine, kind: FaultKind, now: number): Machine {
  if (isOffline(state)) {
    return awaitNetwork(state, now);
  }
  const next = nextTry(state.streams, state.route);
  if (!next) {
    return halt(state, 'error', kind, now);
  }
  const spent = { ...state, route: next.route, refund: state.route };
  return next.wait > 0
    ? enter(spent, 'waiting', next.wait, now)
    : connect(spent, now);
}

/** A proven connection is replaced at the first sign of trouble, and so is one that is nearly stale. */
function isReplaceable({ link }: Machine): boolean {
  return (
    link !== null &&
    (link.steady || link.stalledFor + POLICY.silenceLimit > POLICY.staleAfter)
  );
}

function runDry(state: Machine, now: number): Machine {
  if (isOffline(state)) {
    return awaitNetwork(state, now);
  }
  const { count, within } = POLICY.weakSignal;
  const ranDryAt = [...state.ranDryAt, now]
    .filter(at => now - at <= within)
    .slice(-count);
  const lighter =
    ranDryAt.length === count &&
    lighterStream(state.streams, state.route.stream);
  if (lighter) {
    return connect(
      { ...state, route: { ...state.route, stream: lighter }, ranDryAt: [] },
      now,
    );
  }
  const patience = isReplaceable(state) ? POLICY.dryGrace : POLICY.silenceLimit;
  return enter({ ...state, ranDryAt }, 'buffering', patience, now);
}

function onReport(state: Machine, report: Report, now: number): Machine {
  const { link, phase } = state;
  if (!link || report.attempt !== state.attempt) {
    return state;
  }
  if (report.type === 'sound') {
    if (phase === 'playing') {
      return state;
    }
    const stalledFor =
      link.stalledFor + (phase === 'buffering' ? now - state.silentSince : 0);
    const sounding = { ...state, link: { ...link, stalledFor }, refund: null };
    return enter(sounding, 'playing', POLICY.steadyAfter, now);
  }
  if (report.type === 'dry') {
    return phase === 'playing' ? runDry(state, now) : state;
  }
  const closed = { ...state, link: null };
  if (phase === 'waiting') {
    // This attempt's failure was counted when it timed out.
    return closed;
  }
  return link.steady
    ? rejoin(closed, now)
    : fail(closed, report.type === 'error' ? report.kind : 'network', now);
}

function onAlarm(state: Machine, now: number): Machine {
  switch (state.phase) {
    case 'connecting':
      // The connection stays open through the wait: a slow server may yet answer.
      return fail(state, 'unreachable', now);
    case 'playing':
      return {
        ...state,
        link: state.link && { ...state.link, steady: true },
        route: { ...state.route, failures: 0 },
        alarm: null,
      };
    case 'buffering':
      return isReplaceable(state)
        ? rejoin(state, now)
        : fail({ ...state, link: null }, 'network', now);
    case 'waiting':
    case 'offline':
      return rejoin({ ...state, refund: null }, now);
    default:
      return state;
  }
}

function onNetwork(state: Machine, network: string, now: number): Machine {
  // `unknown` says only that the phone is not known to be offline.
  if (
    network === state.network ||
    (network === 'unknown' && !isOffline(state))
  ) {
    return state;
  }
  const moved = { ...state, network };
  const firstReading = state.network === 'unknown' && !isOffline(moved);
  const playsOut = state.phase === 'playing' && isOffline(moved);
  if (!wantsSound(state.phase) || firstReading || playsOut) {
    return moved;
  }
  return rejoin(
    { ...moved, route: state.refund ?? state.route, refund: null },
    now,
  );
}

function choose(state: Machine, streamId: string | null, now: number): Machine {
  const chosen = pickStream(state.streams, streamId);
  if (chosen === state.chosen) {
    return state;
  }
  const next = { ...state, chosen };
  return wantsSound(state.phase) && chosen !== state.route.stream
    ? rejoin(fromChosen(next), now)
    : next;
}

/** Accounts for the time since the last event, before the next one is acted on. */
function catchUp(state: Machine, now: number): Machine {
  if (state.phase === 'playing') {
    return { ...state, silentSince: now };
  }
  const overdue = state.alarm ? now - state.alarm.setAt - state.alarm.delay : 0;
  return overdue > POLICY.suspendedAfter ? abandon(state, now) : state;
}

/** Every player rule, as a pure function. `now` is the wall clock. */
export function advance(
  previous: Machine,
  event: MachineEvent,
  now: number,
): Machine {
  const state = catchUp(previous, now);
  switch (event.type) {
    case 'play':
      return play(state, now);
    case 'pause':
      return pause(state, now);
    case 'toggle':
      return wantsSound(state.phase) ? pause(state, now) : play(state, now);
    case 'expired':
      // The news can arrive after the suspension that it foretold has already been noticed.
      return wantsSound(state.phase) || wasAbandoned(state)
        ? halt(state, 'error', 'network', now)
        : state;
    case 'alarm':
      return onAlarm(state, now);
    case 'network':
      return onNetwork(state, event.network, now);
    case 'choose':
      return choose(state, event.streamId, now);
    default:
      return onReport(state, event, now);
  }
}
