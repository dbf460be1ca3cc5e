import {getPictureName} from './art/getPictureName';
import {Picture} from './art/Picture';

/** Three star slots in a shallow arc. Decorative: its holder's label gives the count. */
export function StarRow({
  starCount,
  starSize,
}: {
  starCount: number;
  starSize: number;
}) {
  return (
    <Picture
      name={getPictureName(`props/starRow${starCount}`)}
      width={3 * starSize}
    />
  );
}
