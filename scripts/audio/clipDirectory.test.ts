import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  finalizeDirectory,
  getClipPath,
  listClipIds,
  listOutdatedClips,
  readHashes,
  saveClip,
} from './clipDirectory';

const CLIP = {id: 'en_hello', source: 'Hello', recipe: 1, encoding: {}};
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'solfari-clips-'));
  saveClip(directory, CLIP, Buffer.from('synthesised'));
});
afterEach(() => rmSync(directory, {recursive: true}));

const isOutdated = changes =>
  listOutdatedClips(directory, [{...CLIP, ...changes}]).length > 0;

it('keeps an unchanged clip', () => {
  expect(isOutdated({})).toBe(false);
});

it.each([{source: 'Hi'}, {recipe: 2}])(
  'renders again after the change %j',
  changes => {
    expect(isOutdated(changes)).toBe(true);
  },
);

it('renders a missing file again', () => {
  rmSync(getClipPath(directory, CLIP.id));
  expect(isOutdated({})).toBe(true);
});

it('keeps a studio recording until its text changes', () => {
  writeFileSync(getClipPath(directory, CLIP.id), 'recorded');
  expect([isOutdated({recipe: 2}), isOutdated({source: 'Hi'})]).toEqual([
    false,
    true,
  ]);
});

it('removes the file and hashes of an orphan', () => {
  finalizeDirectory(directory, []);
  expect([listClipIds(directory), readHashes(directory)]).toEqual([[], {}]);
});
