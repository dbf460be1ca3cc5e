import {PICTURES, type PictureName} from '../../assets/images';

function isPictureName(name: string): name is PictureName {
  return name in PICTURES;
}

/** Checks a name that is built from a content id, such as 'stages/4'. */
export function getPictureName(name: string): PictureName {
  if (!isPictureName(name)) {
    throw new RangeError(`No picture has the name "${name}"`);
  }
  return name;
}
