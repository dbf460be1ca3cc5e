import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {StarRow} from '../../components/StarRow';
import {COLORS, PALETTES, RADII, type Palette} from '../../config/theme';
import type {Lesson} from '../../domain/course';
import {
  UNPLAYED_PROGRESS,
  type PieceProgress,
} from '../../domain/progress/pieceProgress';
import {BADGE_STYLES} from '../badgeStyles';

export type LessonStatus = 'passed' | 'next' | 'locked';

const MARK_SIZE = 22;
const TILE_MARGIN = 3;

interface LessonTileProps {
  lesson: Lesson;
  status: LessonStatus;
  progress?: PieceProgress;
  hasUnearnedSticker: boolean;
  palette: Palette;
  width: number;
  height: number;
  onPress(lessonId: number): void;
}

export const LessonTile = memo(function LessonTileView({
  lesson,
  status,
  progress = UNPLAYED_PROGRESS,
  hasUnearnedSticker,
  palette,
  width,
  height,
  onPress,
}: LessonTileProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const isPassed = status === 'passed';
  const margin = TILE_MARGIN * scale;
  const label = [
    t('map.lesson', {id: lesson.id, title: t(lesson.titleKey)}),
    isPassed && t('common.starCount', {count: progress.bestStars}),
    status === 'locked' && t('map.locked'),
    hasUnearnedSticker && t('map.hasSticker'),
    ...progress.badges.map(badge => t(`map.badges.${badge}`)),
  ]
    .filter(Boolean)
    .join(', ');
  const handlePress = () => onPress(lesson.id);

  return (
    <View
      style={[
        styles.cell,
        {width, height},
        status === 'next' && styles.raised,
      ]}>
      {status === 'next' ? (
        <PrimaryButton
          icon="play"
          label={label}
          onPress={handlePress}
          size={width / scale + 6}
          height={height / scale + 10}
          radius={RADII.tile}
        />
      ) : (
        <Button
          label={label}
          onPress={handlePress}
          radius={RADII.tile}
          hasBorder
          marginHorizontal={margin}
          faceColor={isPassed ? palette.light : COLORS.disabledFill}
          edgeColor={isPassed ? palette.base : COLORS.disabledEdge}
          style={{width, height}}>
          <AppText
            variant={isPassed ? 'number' : 'button'}
            color={isPassed ? COLORS.textPrimary : COLORS.textSecondary}>
            {lesson.order}
          </AppText>
          {isPassed ? (
            <StarRow
              starCount={progress.bestStars}
              starSize={(width - 2 * margin - 6 * scale) / 3}
            />
          ) : (
            <Icon
              name="lock"
              size={22 * scale}
              color={COLORS.muted}
              contrastColor={COLORS.disabledFill}
            />
          )}
        </Button>
      )}
      {hasUnearnedSticker && (
        <IconWell
          icon="gift"
          size={MARK_SIZE}
          color={COLORS.white}
          backgroundColor={PALETTES.si.strong}
          style={[styles.mark, styles.right]}
        />
      )}
      {progress.badges.map(badge => (
        <IconWell
          key={badge}
          icon={BADGE_STYLES[badge].icon}
          size={MARK_SIZE}
          color={COLORS.white}
          backgroundColor={BADGE_STYLES[badge].palette.dark}
          style={[styles.mark, badge === 'rhythm' ? styles.left : styles.right]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {alignItems: 'center', justifyContent: 'center'},
  raised: {zIndex: 1},
  mark: {
    position: 'absolute',
    top: -6,
    borderWidth: 1.5,
    borderColor: COLORS.white,
    pointerEvents: 'none',
  },
  left: {left: 0},
  right: {right: 0},
});
