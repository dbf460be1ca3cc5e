import {useTranslation} from 'react-i18next';
import {Picture} from '../components/art/Picture';
import {CountPill} from '../components/CountPill';
import {useLayout} from '../components/layout/LayoutContext';
import {MAX_STAR_COUNT} from '../domain/play/scoring';
import type {ProgressById} from '../domain/progress/pieceProgress';
import {calculateSum} from '../domain/statistics';

interface StarCountPillProps {
  lessonIds: readonly number[];
  lessons: ProgressById;
  color?: string;
}

/** The best stars of some lessons, out of the most that they can give. */
export function StarCountPill({lessonIds, lessons, color}: StarCountPillProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const starCount = calculateSum(
    lessonIds.map(lessonId => lessons[lessonId]?.bestStars ?? 0),
  );
  const maxStarCount = lessonIds.length * MAX_STAR_COUNT;
  return (
    <CountPill
      label={t('map.landStars', {starCount, maxStarCount})}
      icon={<Picture name="props/starSmall" width={26 * scale} />}
      count={starCount}
      total={maxStarCount}
      color={color}
    />
  );
}
