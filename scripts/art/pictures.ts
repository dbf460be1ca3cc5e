import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {CHARACTER_KEYS} from '../../domain/characters';
import {ART_DIRECTORY} from './paths';
import {OUTLINED_POSES, POSES} from './poses';
import {resolveSvg} from './resolveSvg';

/** Part of every source hash. Increase it when a change to the rasterizer must re-render everything. */
const RASTERIZER_VERSION = 1;
const CHARACTER_SIZE_PX = 640;
const HEAD_SIZE_PX = 192;

export type Effect = 'none' | 'outline' | 'sticker' | 'silhouette';

export interface PictureSource {
  /** `<group>/<name>` */
  readonly name: string;
  readonly effect: Effect;
  /** Returns standalone SVG. Lazy, so that one malformed file fails only its own picture. */
  readonly loadSvg: () => string;
}

function createSymbolPicture(
  name: string,
  symbolId: string,
  sizePx: number,
  effect: Effect = 'none',
): PictureSource {
  const source = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"><use href="#${symbolId}"/></svg>`;
  return {name, effect, loadSvg: () => resolveSvg(source)};
}

function listCharacterPictures(key: string): PictureSource[] {
  const createPose = (pose: string, suffix = '', effect?: Effect) =>
    createSymbolPicture(
      `characters/${key}-${pose}${suffix}`,
      `character-${key}-${pose}`,
      CHARACTER_SIZE_PX,
      effect,
    );
  return [
    ...Object.keys(POSES).map(pose => createPose(pose)),
    ...OUTLINED_POSES.map(pose => createPose(pose, '-outline', 'outline')),
    createSymbolPicture(`characters/${key}-head`, `head-${key}`, HEAD_SIZE_PX),
  ];
}

function listFilePictures(name: string): PictureSource[] {
  const filePath = path.join(ART_DIRECTORY, `${name}.svg`);
  const loadSvg = () => resolveSvg(fs.readFileSync(filePath, 'utf8'));
  if (!name.startsWith('stickers/')) {
    return [{name, effect: 'none', loadSvg}];
  }
  return [
    {name, effect: 'sticker', loadSvg},
    {name: `${name}-silhouette`, effect: 'silhouette', loadSvg},
  ];
}

/** Returns `<group>/<name>` for every file with the `extension` in a subdirectory of `directory`. */
export function listGroupedFiles(
  directory: string,
  extension: string,
): string[] {
  return fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith(extension) && file.includes(path.sep))
    .map(file => file.slice(0, -extension.length).replaceAll(path.sep, '/'))
    .sort();
}

export function listPictures(): PictureSource[] {
  return [
    ...CHARACTER_KEYS.flatMap(listCharacterPictures),
    ...listGroupedFiles(ART_DIRECTORY, '.svg')
      .filter(name => !name.startsWith('characters/'))
      .flatMap(listFilePictures),
  ];
}

/** Ignores whitespace, so that line endings and indentation do not outdate a picture. */
export function hashSource(svg: string, effect: Effect): string {
  return createHash('sha256')
    .update(`${RASTERIZER_VERSION} ${effect} ${svg.replace(/\s+/g, ' ')}`)
    .digest('hex')
    .slice(0, 16);
}
