import path from 'node:path';
import { build, mergeConfig, type InlineConfig } from 'vite';
import type { Station } from '@customTypes/station';
import { PROJECT_ROOT } from '../folders';
import { browserConfig } from './config.mts';

export async function buildBrowserApp(
  station: Station,
  outDir: string,
  extra: InlineConfig = {},
): Promise<void> {
  // Only a folder of our own is emptied: one that the user names may hold other files.
  const emptyOutDir = outDir.startsWith(
    path.join(PROJECT_ROOT, 'dist') + path.sep,
  );
  const config = mergeConfig(browserConfig(station, 'production'), {
    logLevel: 'warn',
    build: { outDir, emptyOutDir },
  });
  await build(mergeConfig(config, extra));
}
