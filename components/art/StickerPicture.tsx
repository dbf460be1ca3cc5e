import {PICTURES} from '../../assets/images';
import {Picture, type PictureName} from './Picture';

interface StickerPictureProps {
  readonly stickerId: number;
  readonly size: number;
  readonly isSilhouette?: boolean;
}

function isPictureName(name: string): name is PictureName {
  return name in PICTURES;
}

export function StickerPicture({
  stickerId,
  size,
  isSilhouette = false,
}: StickerPictureProps) {
  const name = `stickers/${stickerId}${isSilhouette ? '-silhouette' : ''}`;
  if (!isPictureName(name)) {
    throw new RangeError(`stickerId ${stickerId} has no picture`);
  }
  return <Picture name={name} width={size} />;
}
