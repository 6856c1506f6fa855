import { readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';
import { ICON_NAMES } from '@theme/icons';
import { PROJECT_ROOT } from '../folders';

export const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

function readPackaged(file: string): Buffer {
  return readFileSync(path.join(PROJECT_ROOT, 'node_modules', file));
}

/** Inlines the few glyphs in use. The whole font is 1.3 MB, and waiting for it slows the first paint. */
export function iconFont(): Plugin {
  return {
    name: 'icon-font',
    async transformIndexHtml() {
      const codes: Record<string, number> = JSON.parse(
        readPackaged(
          `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
        ).toString(),
      );
      const glyphs = String.fromCodePoint(
        ...ICON_NAMES.map(name => Number(codes[name])),
      );
      const font = await subsetFont(
        readPackaged(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`),
        glyphs,
      );
      const children = `@font-face { font-family: MaterialDesignIcons; src: url(data:font/ttf;base64,${font.toString('base64')}) }`;
      return [{ tag: 'style', injectTo: 'head', children }];
    },
  };
}

export function fontLicence(): Plugin {
  return {
    name: 'font-licence',
    generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: 'LICENSE_FONT',
        source: readPackaged('@expo-google-fonts/inter/LICENSE_FONT'),
      });
    },
  };
}
