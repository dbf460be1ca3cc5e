import {getPictureName} from './getPictureName';
import {Picture} from './Picture';

interface StickerPictureProps {
  readonly stickerId: number;
  readonly size: number;
  readonly isSilhouette?: boolean;
}

export function StickerPicture({
  stickerId,
  size,
  isSilhouette = false,
}: StickerPictureProps) {
  const name = getPictureName(
    `stickers/${stickerId}${isSilhouette ? '-silhouette' : ''}`,
  );
  return <Picture name={name} width={size} />;
}
