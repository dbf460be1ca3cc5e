import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the paths, relative to the project, of the entries below `directory` that match `pattern`. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true})
    .map(entry => path.join(directory, String(entry)))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Every element is an array, and attribute names lose their namespace prefix. */
export function parseXmlFile(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readProjectFile(filePath), true);
}

/** Returns the first capture group of every match. `pattern` needs the global flag. */
export function findAllMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
