import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/art/Icon';
import {CountPill} from '../../components/CountPill';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES} from '../../config/theme';
import type {Sticker} from '../../domain/course';
import type {ProgressById} from '../../domain/progress/pieceProgress';
import {countEarnedStickers} from '../../domain/progress/stickerAwards';

interface StickerCountPillProps {
  stickers: readonly Sticker[];
  lessons: ProgressById;
  color?: string;
}

export function StickerCountPill({
  stickers,
  lessons,
  color = COLORS.white,
}: StickerCountPillProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const earnedCount = countEarnedStickers(stickers, lessons);
  const stickerCount = stickers.length;
  return (
    <CountPill
      label={t('stickerBook.earnedCount', {earnedCount, stickerCount})}
      icon={
        <Icon
          name="stickers"
          size={26 * scale}
          color={PALETTES.si.strong}
          contrastColor={color}
        />
      }
      count={earnedCount}
      total={stickerCount}
      color={color}
    />
  );
}
