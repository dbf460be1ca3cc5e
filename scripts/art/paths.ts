import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const ART_DIRECTORY = path.join(ROOT_DIRECTORY, 'art');
export const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images');

export function getImagePath(pictureName: string): string {
  return path.join(IMAGE_DIRECTORY, `${pictureName}.png`);
}
