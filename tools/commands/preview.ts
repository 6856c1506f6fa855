import path from 'node:path';
import { parseArgs } from 'node:util';
import { startDemo } from '../demo/server';
import { SWITCHES_PATH } from '../demo/station';
import { runCommand } from '../runCommand';

// Built into dist/package/, beside the app that it serves.

const USUAL_PORT = 8088;
const USAGE = `Usage: college-radio-player [--port N]

Serves the browser preview and a demo station on this machine only.
The port is ${USUAL_PORT}, or any free one when that is taken.`;

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (
    values.port !== undefined &&
    !(/^\d+$/.test(values.port) && Number(values.port) <= 65535)
  ) {
    throw new Error(
      `--port takes a number from 0 to 65535, not "${values.port}"`,
    );
  }
  const appDir = path.join(__dirname, 'app');
  const { origin } = await startDemo({
    appDir,
    port: Number(values.port ?? USUAL_PORT),
  }).catch((error: NodeJS.ErrnoException) =>
    error.code === 'EADDRINUSE' && values.port === undefined
      ? startDemo({ appDir })
      : Promise.reject(error),
  );
  console.log(`${origin}/`);
  console.log(
    'Open that address and press Play. The station is a demo, with generated sound and invented shows.',
  );
  console.log(`Break the stream while you listen: ${origin}${SWITCHES_PATH}`);
});
