import path from 'node:path';
import { build } from 'vite';
import { demoStation } from '../demo/station';
import { PACKAGE_DIR, PREVIEW_DIR, PROJECT_ROOT } from '../folders';
import { runCommand } from '../runCommand';
import { buildBrowserApp } from '../web/build.mts';

/** Builds what the `college-radio-player` command needs, so that it runs on Node 20 alone. */
runCommand(async () => {
  await build({
    configFile: false,
    root: PROJECT_ROOT,
    logLevel: 'warn',
    build: {
      ssr: path.join(import.meta.dirname, 'preview.ts'),
      target: 'node20',
      outDir: PACKAGE_DIR,
      rolldownOptions: {
        output: {
          format: 'cjs',
          entryFileNames: 'preview.cjs',
          banner: '#!/usr/bin/env node',
        },
      },
    },
  });
  await buildBrowserApp(demoStation(), PREVIEW_DIR);
});
