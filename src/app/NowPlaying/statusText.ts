import type { PlayerState } from '@customTypes/player';
import { POLICY } from '@services/player/policy';
import { PLAYER } from '@utils/wording';

export function statusLabel({ status, offline }: PlayerState): string {
  if (offline) {
    return PLAYER.offline;
  }
  if (status === 'idle') {
    return '';
  }
  return status === 'paused' ? PLAYER.stopped : PLAYER[status];
}

/** The line beneath the label. */
export function statusDetail({
  status,
  errorKind,
  offline,
  retry,
  fallback,
}: PlayerState): string {
  const gaveUp = status === 'paused' && errorKind !== 'none';
  const cause = status === 'error' && errorKind !== 'none' && !offline;
  return [
    gaveUp && PLAYER.gaveUp,
    cause && PLAYER.faults[errorKind],
    retry !== null && PLAYER.tryNumber(retry, POLICY.retryWaits.length),
    fallback !== null && PLAYER.fallback(fallback),
  ]
    .filter(Boolean)
    .join(' · ');
}
