/** Seconds of sound that a player holds, and plays out after its connection dies. */
export const BUFFERED = 4_000;

/**
 * A station and a network, simulated. A player opens a connection and is told `ready`,
 * `dry`, `end`, or `fail` with `status`, `page` or `offline`.
 */
export function createRadio(later) {
  const networkListeners = new Set();
  const opened = () => radio.connections.filter(each => each.open);

  function kill(connection, outcome) {
    if (connection.alive) {
      connection.alive = false;
      const answered = connection.flowing;
      later(
        () => (answered || outcome === 'end') && connection.tell(outcome),
        answered ? BUFFERED : 0,
      );
    }
  }

  const radio = {
    /** `ok`, `status`, `page` or `mute`, by stream. */
    modes: { hi: 'ok', lo: 'ok' },
    answerAfter: 100,
    network: 'wifi',
    connections: [],
    mostOpen: 0,
    openCount: () => opened().length,
    streamsTried: () => radio.connections.map(each => each.stream),
    /** Milliseconds between each connection and the next. */
    gaps: () =>
      radio.connections
        .slice(1)
        .map(
          (each, index) => each.openedAt - radio.connections[index].openedAt,
        ),

    open(url, listener) {
      const connection = {
        stream: url.split('/').pop(),
        openedAt: Date.now(),
        open: true,
        alive: true,
        flowing: false,
        close() {
          connection.open = connection.flowing = false;
        },
        tell(what, cause) {
          if (connection.open) {
            connection.flowing = what === 'ready';
            connection.open = what === 'ready' || what === 'dry';
            listener(what, cause);
          }
        },
      };
      radio.connections.push(connection);
      radio.mostOpen = Math.max(radio.mostOpen, opened().length);
      const mode =
        radio.network === 'none' ? 'offline' : radio.modes[connection.stream];
      if (mode === 'ok') {
        later(
          () => connection.alive && connection.tell('ready'),
          radio.answerAfter,
        );
      } else if (mode !== 'mute') {
        later(() => connection.tell('fail', mode), 100);
      }
      return connection;
    },

    setMode(mode) {
      radio.modes = { hi: mode, lo: mode };
    },
    hangUp: () => opened().forEach(each => kill(each, 'end')),
    deadSocket: () => opened().forEach(each => kill(each, 'dry')),
    /** The buffer empties now, and fills again after this long. */
    stall(duration) {
      for (const each of opened().filter(connection => connection.flowing)) {
        each.tell('dry');
        later(() => each.alive && each.tell('ready'), duration);
      }
    },

    /** Sockets on the old network hang; nothing closes them. */
    setNetwork(network, { quietly = false } = {}) {
      if (network !== radio.network) {
        radio.network = network;
        radio.deadSocket();
      }
      if (!quietly) {
        networkListeners.forEach(listener => listener(network));
      }
    },
    onNetwork(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };
  return radio;
}
