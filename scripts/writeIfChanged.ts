import {existsSync, readFileSync, writeFileSync} from 'node:fs';

/** Skips an unchanged file, so that Metro does not reload the app. */
export function writeIfChanged(filePath: string, content: string): void {
  if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    writeFileSync(filePath, content);
  }
}
