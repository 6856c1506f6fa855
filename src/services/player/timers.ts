import type { Timers } from './ports';

export const timers: Timers = {
  now: () => Date.now(),
  after(delay, task) {
    const handle = setTimeout(task, delay);
    return () => clearTimeout(handle);
  },
};
