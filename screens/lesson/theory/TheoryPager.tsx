import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../../components/art/Scenery';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {RoundButton} from '../../../components/buttons/RoundButton';
import {
  Card,
  CARD_BORDER_WIDTH,
  CARD_EDGE_HEIGHT,
} from '../../../components/Card';
import {HEADER_HEIGHT} from '../../../components/Header';
import {EnlargedInPortrait} from '../../../components/layout/EnlargedInPortrait';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {SwipeArea} from '../../../components/SwipeArea';
import {
  THEORY_PICTURE_ASPECT_RATIO,
  TheoryPicture,
} from '../../../components/theory/TheoryPicture';
import {COLORS, PALETTES, RADII, SPACING} from '../../../config/theme';
import type {NarratedTheoryPage} from '../../../content/theory';
import type {CharacterKey} from '../../../domain/characters';
import {getItemAt} from '../../../domain/getItemAt';
import {ChildHeader} from '../../ChildHeader';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import {PageCaption} from './PageCaption';
import {usePageNarration} from './usePageNarration';

const BUTTON_COLUMN_WIDTH = 74;
const DOT_ROW_HEIGHT = 26;
const FRAME_PADDING = 5;

function PageDots({
  pageIndex,
  pageCount,
  color,
}: {
  pageIndex: number;
  pageCount: number;
  color: string;
}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const size = 11 * scale;
  return (
    <View
      accessible
      aria-label={t('lesson.pageNumber', {
        number: pageIndex + 1,
        count: pageCount,
      })}
      style={[styles.dots, {height: DOT_ROW_HEIGHT * scale}]}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            {
              width: index === pageIndex ? size * 2.7 : size,
              height: size,
              borderColor: color,
              backgroundColor: index <= pageIndex ? color : COLORS.white,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The buttons flank the picture on a phone, and go under it where the window is tall enough. */
function usePictureLayout() {
  const {contentWidth, contentHeight, scale} = useLayout();
  const frameWidth = 2 * (FRAME_PADDING * scale + CARD_BORDER_WIDTH);
  const frameHeight =
    frameWidth + CARD_EDGE_HEIGHT + (DOT_ROW_HEIGHT + SPACING.sm) * scale;
  const maxPictureHeight = contentHeight - HEADER_HEIGHT * scale - frameHeight;
  const buttonSize = BUTTON_COLUMN_WIDTH * scale;
  const fitWidth = (width: number, height: number) =>
    Math.min(width - frameWidth, height * THEORY_PICTURE_ASPECT_RATIO);
  const flankedWidth = fitWidth(
    contentWidth - 2 * buttonSize,
    maxPictureHeight,
  );
  const stackedWidth = fitWidth(contentWidth, maxPictureHeight - buttonSize);
  return {
    pictureWidth: Math.max(flankedWidth, stackedWidth),
    hasButtonsBelow: stackedWidth > flankedWidth,
  };
}

interface TheoryPagerProps {
  pages: readonly NarratedTheoryPage[];
  characterKey: CharacterKey;
  /** Called for "next" on the last page. */
  onDone(): void;
}

export function TheoryPager({pages, characterKey, onDone}: TheoryPagerProps) {
  const {t} = useTranslation();
  const {insets, scale, isNarrow, isPortrait} = useLayout();
  const {pictureWidth, hasButtonsBelow} = usePictureLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const page = getItemAt(pages, pageIndex);
  const speakPage = usePageNarration(page);
  const palette = PALETTES[characterKey];

  const showPreviousPage = () => setPageIndex(Math.max(0, pageIndex - 1));
  const showNextPage = () =>
    pageIndex + 1 < pages.length ? setPageIndex(pageIndex + 1) : onDone();

  const previousButton = (
    <RoundButton
      icon="chevronLeft"
      label={t('lesson.previousPage')}
      isDisabled={pageIndex === 0}
      onPress={showPreviousPage}
    />
  );
  const nextButton = (
    <PrimaryButton
      icon="chevronRight"
      size={68}
      label={t('lesson.nextPage')}
      onPress={showNextPage}
    />
  );
  const dots = (
    <PageDots
      pageIndex={pageIndex}
      pageCount={pages.length}
      color={palette.dark}
    />
  );

  return (
    <>
      <Scenery
        characterKey={characterKey}
        variant={isPortrait ? 'full' : 'calm'}
      />
      <ChildHeader
        color={palette.strong}
        title={t(page.titleKey)}
        titleVariant={isNarrow ? 'heading' : 'title'}
        isTitleCentered
        onHearAgain={speakPage}
      />
      {/* A new guard for each page, so that a double tap turns one page. */}
      <DoubleTapGuard key={pageIndex}>
        <View
          style={[
            styles.body,
            {
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
            },
          ]}>
          {isPortrait && (
            <PageCaption lineId={page.audioKey} characterKey={characterKey} />
          )}
          <View style={styles.row}>
            {!hasButtonsBelow && previousButton}
            <SwipeArea onPrevious={showPreviousPage} onNext={showNextPage}>
              <Card style={{padding: FRAME_PADDING * scale}}>
                <Entrance
                  preset="fadeIn"
                  style={[styles.picture, {borderRadius: 14 * scale}]}>
                  <TheoryPicture
                    imageKey={page.imageKey}
                    width={pictureWidth}
                  />
                </Entrance>
              </Card>
            </SwipeArea>
            {!hasButtonsBelow && nextButton}
          </View>
          <View
            style={[
              styles.footer,
              hasButtonsBelow && {
                marginTop: SPACING.lg * scale,
                gap: SPACING.xxl * scale,
              },
            ]}>
            <EnlargedInPortrait factor={1.4}>
              {hasButtonsBelow && previousButton}
              {dots}
              {hasButtonsBelow && nextButton}
            </EnlargedInPortrait>
          </View>
        </View>
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, justifyContent: 'center', paddingTop: SPACING.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  picture: {overflow: 'hidden'},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  dot: {borderWidth: 1.5, borderRadius: RADII.pill},
});
