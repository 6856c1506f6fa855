import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import type { Station } from '@customTypes/station';
import { PROJECT_ROOT } from '../folders';
import { fontLicence, iconFont, ICON_PACKAGE } from './fonts.mts';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

function stationModule(station: Station): Plugin {
  const id = '\0station';
  return {
    name: 'station',
    resolveId: source => (source === '@station' ? id : null),
    load: source =>
      source === id ? `export default ${JSON.stringify(station)};` : null,
  };
}

/**
 * A phone has all of the app on disk. A browser gets the parts that run on first use,
 * unevaluated, once it has nothing else to do, so that they also open offline.
 */
function fetchAhead(): Plugin {
  return {
    name: 'fetch-ahead',
    transformIndexHtml(_html, { bundle = {} }) {
      const files = Object.values(bundle)
        .filter(file => file.type === 'chunk' && !file.isEntry)
        .map(file => file.fileName);
      const link = `Object.assign(document.createElement('link'), { rel: 'modulepreload', href })`;
      const fetchAll = `() => document.head.append(...${JSON.stringify(files)}.map(href => ${link}))`;
      const children = `addEventListener('load', () => (window.requestIdleCallback ?? setTimeout)(${fetchAll}));`;
      return [{ tag: 'script', injectTo: 'body', children }];
    },
  };
}

/** The browser build of src/, through react-native-web. */
export function browserConfig(
  station: Station,
  mode: 'development' | 'production',
): InlineConfig {
  return {
    configFile: false,
    mode,
    root: path.join(PROJECT_ROOT, 'web'),
    cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite'),
    base: './',
    plugins: [
      react(),
      stationModule(station),
      fetchAhead(),
      iconFont(),
      fontLicence(),
    ],
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
    },
    resolve: {
      tsconfigPaths: true,
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: new RegExp(`^${ICON_PACKAGE}$`),
          replacement: `${ICON_PACKAGE}/static`,
        },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      chunkSizeWarningLimit: 1500,
      license: { fileName: 'LICENSES.md' },
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
}
