import type { PlayerState } from '@customTypes/player';
import { isOffline, wantsSound, type Machine } from './machine';
import { POLICY } from './policy';

/** The part of the machine that the listener sees. */
export function summarize(state: Machine): PlayerState {
  const { phase, route, pausedAt } = state;
  const retrying =
    (phase === 'waiting' || phase === 'connecting') &&
    route.failures > 0 &&
    route.failures <= POLICY.retryWaits.length;
  return {
    status: phase === 'waiting' || phase === 'offline' ? 'connecting' : phase,
    errorKind: state.errorKind,
    pausedAt: pausedAt === null ? null : new Date(pausedAt).toISOString(),
    offline: isOffline(state),
    retry: retrying ? route.failures : null,
    fallback:
      wantsSound(phase) && route.stream !== state.chosen
        ? route.stream.label
        : null,
  };
}
