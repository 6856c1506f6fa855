import { parseArgs } from 'node:util';
import { createServer, mergeConfig } from 'vite';
import { runCommand } from '../runCommand';
import { readStation } from '../station/read';
import { browserConfig } from '../web/config.mts';

const PROXIED = '/listing';

runCommand(async () => {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '5173' } },
  });
  const station = readStation();
  // A browser may not read another site's listing, so the dev server fetches it.
  const { origin, pathname, search } = new URL(station.listingUrl);
  const proxy = {
    [PROXIED]: {
      target: origin,
      changeOrigin: true,
      rewrite: () => pathname + search,
    },
  };
  const server = await createServer(
    mergeConfig(
      browserConfig({ ...station, listingUrl: PROXIED }, 'development'),
      {
        server: { host: '127.0.0.1', port: Number(values.port), proxy },
      },
    ),
  );
  await server.listen();
  server.printUrls();
});
