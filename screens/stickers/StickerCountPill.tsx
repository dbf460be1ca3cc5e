import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {useLayout} from '../../components/layout/LayoutContext';
import {Pill} from '../../components/Pill';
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
    <Pill
      accessible
      aria-label={t('stickerBook.earnedCount', {earnedCount, stickerCount})}
      color={color}>
      <Icon
        name="stickers"
        size={26 * scale}
        color={PALETTES.si.strong}
        contrastColor={color}
      />
      <AppText variant="number">{`${earnedCount}/${stickerCount}`}</AppText>
    </Pill>
  );
}
