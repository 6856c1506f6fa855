import { hash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../folders';
import { readStation } from './read';

/**
 * Copies the checked station file inside the project, since Metro sees nothing outside it.
 * The copy is named by its content, so builds for different stations can run side by side.
 */
export function stageStation(): string {
  const json = JSON.stringify(readStation());
  const copy = path.join(
    PROJECT_ROOT,
    '.station',
    `${hash('sha1', json)}.json`,
  );
  if (!existsSync(copy)) {
    mkdirSync(path.dirname(copy), { recursive: true });
    writeFileSync(copy, json);
  }
  return copy;
}
