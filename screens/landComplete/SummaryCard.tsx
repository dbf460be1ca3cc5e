import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {StickerPicture} from '../../components/art/StickerPicture';
import {Card} from '../../components/Card';
import {useLayout} from '../../components/layout/LayoutContext';
import {Entrance} from '../../components/motion/Motion';
import {COLORS, PALETTES, PINK, SPACING} from '../../config/theme';
import {LESSONS, STICKERS} from '../../content';
import {listLandStickers} from '../../content/landStickers';
import type {Land} from '../../domain/course';
import {listLessonIds} from '../../domain/progress/access';
import type {ProgressById} from '../../domain/progress/pieceProgress';
import {isStickerEarned} from '../../domain/progress/stickerAwards';
import {StarCountPill} from '../StarCountPill';
import {StickerCountPill} from '../stickers/StickerCountPill';

const STICKER_COLUMN_COUNT = 4;
const STICKER_STAGGER_MS = 150;

interface SummaryProps {
  land: Land;
  lessons: ProgressById;
  stickerSize: number;
}

function StickerGrid({land, lessons, stickerSize}: SummaryProps) {
  return (
    <View
      style={[styles.stickers, {width: STICKER_COLUMN_COUNT * stickerSize}]}>
      {listLandStickers(land).map((sticker, index) => (
        <Entrance
          key={sticker.id}
          preset="popIn"
          delayMs={index * STICKER_STAGGER_MS}>
          <StickerPicture
            stickerId={sticker.id}
            size={stickerSize}
            isSilhouette={!isStickerEarned(sticker, lessons)}
          />
        </Entrance>
      ))}
    </View>
  );
}

/** What the child has collected in the land, or at the course's end in all lands. */
export function SummaryCard({
  isCourseComplete,
  ...summary
}: SummaryProps & {isCourseComplete: boolean}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {land, lessons} = summary;
  const scope = isCourseComplete ? 'course' : 'land';
  const palette = PALETTES[land.characterKey];
  const lessonIds = isCourseComplete
    ? LESSONS.map(lesson => lesson.id)
    : listLessonIds(land.id);
  return (
    <Card
      edgeColor={palette.base}
      style={[
        styles.card,
        {paddingHorizontal: SPACING.lg * scale, paddingVertical: 6 * scale},
      ]}>
      <AppText
        role="heading"
        variant="display"
        size={32 * scale}
        color={PINK.dark}
        align="center">
        {t(`landComplete.${scope}Title`)}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        {t(`landComplete.${scope}Subtitle`, {title: t(land.titleKey)})}
      </AppText>
      {!isCourseComplete && <StickerGrid {...summary} />}
      <View style={styles.totals}>
        <StarCountPill
          lessonIds={lessonIds}
          lessons={lessons}
          color={PALETTES.mi.light}
        />
        <StickerCountPill
          stickers={isCourseComplete ? STICKERS : listLandStickers(land)}
          lessons={lessons}
          color={PALETTES.si.light}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
  stickers: {flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.xs},
  totals: {flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.xs},
});
