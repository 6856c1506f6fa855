export type PlayerStatus =
  'idle' | 'connecting' | 'playing' | 'buffering' | 'paused' | 'error';

export type FaultKind = 'network' | 'unreachable' | 'format';

export interface PlayerState {
  status: PlayerStatus;
  /** Set with `error`, and with `paused` when the player gave up on a long silence. */
  errorKind: FaultKind | 'none';
  /** ISO datetime. */
  pausedAt: string | null;
  offline: boolean;
  /** The automatic retry that is due or under way, from 1; otherwise null. */
  retry: number | null;
  /** The label of the stream in use, when it is not the chosen one. */
  fallback: string | null;
}

/** What the lock screen and the notification say. */
export interface Caption {
  title: string;
  artist: string;
}
