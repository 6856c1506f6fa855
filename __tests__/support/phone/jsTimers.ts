/** Wraps the fake timers so that the app's can freeze while the world's (`later`) run on. */
export function installJsTimers() {
  const { setTimeout: later, clearTimeout: cancel } = global;
  const pending = new Map();
  const overdue = new Set();
  let frozen = false;
  let lastId = 0;

  const start =
    repeats =>
    (task, delay = 0) => {
      const id = ++lastId;
      const arm = () =>
        pending.set(
          id,
          later(
            () => (frozen ? overdue.add(fire) : fire()),
            Math.max(delay, repeats ? 1 : 0),
          ),
        );
      function fire() {
        if (pending.delete(id)) {
          repeats && arm();
          task();
        }
      }
      arm();
      return id;
    };
  function clear(id) {
    cancel(pending.get(id));
    pending.delete(id);
  }

  // The copied properties are how libraries recognise Jest's fake timers.
  global.setTimeout = Object.assign(start(false), later);
  global.setInterval = start(true);
  global.clearTimeout = global.clearInterval = clear;

  return {
    later,
    cancel,
    count: () => pending.size,
    freeze() {
      frozen = true;
    },
    thaw() {
      frozen = false;
      const due = [...overdue];
      overdue.clear();
      due.forEach(fire => fire());
    },
  };
}
