import {readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {LIBRARIES} from './libraries';

function readLicense(packageName: string) {
  const manifestPath = path.join(
    __dirname,
    '../../node_modules',
    packageName,
    'package.json',
  );
  return JSON.parse(readFileSync(manifestPath, 'utf8')).license;
}

it('credits every runtime dependency under the licence that it declares', () => {
  expect(LIBRARIES.map(([name, license]) => [name, license])).toEqual(
    Object.keys(dependencies).map(name => [name, readLicense(name)]),
  );
});
