import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getPictureName} from '../../components/art/getPictureName';
import {Picture} from '../../components/art/Picture';
import {Button} from '../../components/buttons/Button';
import {Card, CARD_BORDER_WIDTH, CARD_EDGE_HEIGHT} from '../../components/Card';
import {EnlargedInPortrait} from '../../components/layout/EnlargedInPortrait';
import {useLayout} from '../../components/layout/LayoutContext';
import {NumberBadge} from '../../components/NumberBadge';
import {COLORS, RADII, type Palette} from '../../config/theme';
import {LESSONS, STICKERS} from '../../content';
import {getPieceAccess} from '../../content/pieces';
import {
  LESSONS_PER_STAGE,
  STAGES_PER_LAND,
  type Lesson,
  type Stage,
} from '../../domain/course';
import type {AccessContext} from '../../domain/progress/access';
import {isPassed} from '../../domain/progress/pieceProgress';
import {isStickerEarned} from '../../domain/progress/stickerAwards';
import {LessonTile, type LessonStatus} from './LessonTile';

const CARD_PADDING = 4;
const MAX_TILE_ASPECT_RATIO = 1.3;

interface StageRowProps {
  stage: Stage;
  palette: Palette;
  context: AccessContext;
  maxHeight: number;
  onOpenTheory(stageId: number): void;
  onOpenLesson(lessonId: number): void;
}

function getLessonStatus({id}: Lesson, context: AccessContext): LessonStatus {
  if (getPieceAccess({kind: 'lesson', id}, context) !== 'open') {
    return 'locked';
  }
  return isPassed(context.lessons[id]) ? 'passed' : 'next';
}

function hasUnearnedSticker({id}: Lesson, context: AccessContext): boolean {
  return STICKERS.some(
    sticker =>
      sticker.unlockLessonId === id &&
      !isStickerEarned(sticker, context.lessons),
  );
}

/** Ten tiles in one line, or in two on an upright tablet. The stage's picture takes a slightly wider column. */
function useTileSize(maxHeight: number) {
  const {contentWidth, isPortrait, scale} = useLayout();
  const lineCount = isPortrait ? 2 : 1;
  const padding = CARD_PADDING * scale;
  const lineGap = 2 * padding;
  const innerWidth = contentWidth - 2 * (padding + CARD_BORDER_WIDTH);
  const innerHeight =
    maxHeight -
    2 * lineGap -
    CARD_BORDER_WIDTH -
    CARD_EDGE_HEIGHT -
    lineGap * (lineCount - 1);
  const columnCount = LESSONS_PER_STAGE / lineCount;
  const width = Math.floor(innerWidth / (columnCount + 1.2));
  const height = Math.min(
    innerHeight / lineCount,
    width * MAX_TILE_ASPECT_RATIO,
  );
  return {
    width,
    height,
    padding,
    lineGap,
    pictureWidth: innerWidth - columnCount * width - padding,
  };
}

export function StageRow({
  stage,
  palette,
  context,
  maxHeight,
  onOpenTheory,
  onOpenLesson,
}: StageRowProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {width, height, padding, lineGap, pictureWidth} =
    useTileSize(maxHeight);
  const lessons = LESSONS.slice(
    (stage.id - 1) * LESSONS_PER_STAGE,
    stage.id * LESSONS_PER_STAGE,
  );
  const statuses = lessons.map(lesson => getLessonStatus(lesson, context));
  const isLocked = statuses[0] === 'locked';
  const isCurrent = statuses.includes('next');
  const stageNumber = ((stage.id - 1) % STAGES_PER_LAND) + 1;

  return (
    <Card
      edgeColor={isCurrent ? palette.base : COLORS.border}
      style={[
        styles.card,
        isCurrent && styles.raised,
        {paddingHorizontal: padding, paddingVertical: lineGap},
      ]}>
      <Button
        label={t('map.stageTheory', {
          number: stageNumber,
          title: t(stage.titleKey),
        })}
        onPress={() => onOpenTheory(stage.id)}
        radius={RADII.tile}
        faceColor={isLocked ? COLORS.disabledFill : palette.light}
        edgeColor={isLocked ? COLORS.disabledEdge : palette.base}
        style={{width: pictureWidth}}>
        <Picture
          name={getPictureName(`stages/${stage.id}`)}
          width={Math.min(pictureWidth, height) * 0.88}
          style={isLocked && styles.faded}
        />
      </Button>
      <View style={[styles.tiles, {rowGap: lineGap}]}>
        <EnlargedInPortrait factor={1.6}>
          {lessons.map((lesson, index) => (
            <LessonTile
              key={lesson.id}
              lesson={lesson}
              status={statuses[index] ?? 'locked'}
              progress={context.lessons[lesson.id]}
              hasUnearnedSticker={hasUnearnedSticker(lesson, context)}
              palette={palette}
              width={width}
              height={height}
              onPress={onOpenLesson}
            />
          ))}
        </EnlargedInPortrait>
      </View>
      <NumberBadge
        value={stageNumber}
        diameter={25 * scale}
        color={isLocked ? COLORS.textSecondary : palette.dark}
        textColor={COLORS.white}
        style={styles.number}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  raised: {zIndex: 1},
  tiles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  faded: {opacity: 0.4},
  number: {position: 'absolute', left: -4, top: -4},
});
