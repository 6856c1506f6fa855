import { readFileSync } from 'node:fs';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import type { Station } from '@customTypes/station';
import { PROJECT_ROOT } from '../folders';

const ICONS = '@react-native-vector-icons/material-design-icons';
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
 * unevaluated, once the page has loaded, so that they also open offline.
 */
function fetchAhead(): Plugin {
  return {
    name: 'fetch-ahead',
    transformIndexHtml(_html, { bundle = {} }) {
      const files = Object.values(bundle)
        .filter(file => file.type === 'chunk' && !file.isEntry)
        .map(file => file.fileName);
      const link = `Object.assign(document.createElement('link'), { rel: 'modulepreload', href })`;
      const children = `addEventListener('load', () => document.head.append(...${JSON.stringify(files)}.map(href => ${link})));`;
      return [{ tag: 'script', injectTo: 'body', children }];
    },
  };
}

function fontLicence(): Plugin {
  return {
    name: 'font-licence',
    generateBundle() {
      const source = readFileSync(
        path.join(
          PROJECT_ROOT,
          'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
        ),
      );
      this.emitFile({ type: 'asset', fileName: 'LICENSE_FONT', source });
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
    plugins: [react(), stationModule(station), fetchAhead(), fontLicence()],
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(mode === 'development'),
    },
    resolve: {
      tsconfigPaths: true,
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: new RegExp(`^${ICONS}$`), replacement: `${ICONS}/static` },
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
