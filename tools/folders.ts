import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PACKAGE_DIR = path.join(PROJECT_ROOT, 'dist', 'package');
/** The browser build on the demo station. */
export const PREVIEW_DIR = path.join(PACKAGE_DIR, 'app');
