import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../runCommand';
import { readStation } from '../station/read';
import { buildBrowserApp } from '../web/build.mts';

runCommand(async () => {
  const { values } = parseArgs({
    options: { outDir: { type: 'string', default: 'dist/web' } },
  });
  const outDir = path.resolve(values.outDir);
  await buildBrowserApp(readStation(), outDir);
  console.log(`Built ${outDir}`);
});
