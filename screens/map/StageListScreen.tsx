import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Character} from '../../components/art/Character';
import {Picture} from '../../components/art/Picture';
import {Scenery} from '../../components/art/Scenery';
import {HEADER_HEIGHT} from '../../components/Header';
import {useLayout} from '../../components/layout/LayoutContext';
import {ScreenContent} from '../../components/ScreenContent';
import {PALETTES, SPACING} from '../../config/theme';
import {getLand, STAGES} from '../../content';
import type {NarrationLineId} from '../../content/narration';
import {getPieceAccess} from '../../content/pieces';
import type {CharacterKey} from '../../domain/characters';
import {getLessonId, STAGES_PER_LAND, type Land} from '../../domain/course';
import {findNextLessonId, listLessonIds} from '../../domain/progress/access';
import type {ProgressById} from '../../domain/progress/pieceProgress';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';
import {AskGrownUpSheet} from '../AskGrownUpSheet';
import {ChildHeader} from '../ChildHeader';
import {WithGoalCelebration} from '../goal/WithGoalCelebration';
import {useAccessContext} from '../hooks/useAccessContext';
import {useNarrator} from '../hooks/useNarrator';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import type {AppNavigation, ScreenProps} from '../navigation/routes';
import {StarCountPill} from '../StarCountPill';
import {StageRow} from './StageRow';

const WELCOME_LINE_IDS: Record<CharacterKey, NarrationLineId> = {
  do: 'welcomeDo',
  re: 'welcomeRe',
  mi: 'welcomeMi',
  fa: 'welcomeFa',
  sol: 'welcomeSol',
  la: 'welcomeLa',
  si: 'welcomeSi',
};

function getPromptLineIds(
  land: Land,
  lessons: ProgressById,
): NarrationLineId[] {
  const nextLessonId = findNextLessonId(land.id, lessons);
  if (nextLessonId === undefined) {
    return ['stageComplete'];
  }
  const isNewLand = nextLessonId === listLessonIds(land.id)[0];
  return isNewLand
    ? [WELCOME_LINE_IDS[land.characterKey], 'stagePlay']
    : ['stagePlay'];
}

function LandBanner({land, lessons}: {land: Land; lessons: ProgressById}) {
  const {scale, isNarrow} = useLayout();
  return (
    <>
      <View style={styles.banner}>
        <Picture
          name={`banners/${land.characterKey}`}
          width={(isNarrow ? 70 : 100) * scale}
        />
        <View style={{marginBottom: -30 * scale, marginHorizontal: -8 * scale}}>
          <Character
            characterKey={land.characterKey}
            pose="wave"
            hasOutline
            size={102 * scale}
          />
        </View>
      </View>
      <StarCountPill lessonIds={listLessonIds(land.id)} lessons={lessons} />
    </>
  );
}

function StageList({land}: {land: Land}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {insets, contentHeight, scale, isNarrow} = useLayout();
  const store = useAppStoreApi();
  const context = useAccessContext();
  const narrator = useNarrator();
  const speakPrompt = useSpokenPrompt(getPromptLineIds(land, context.lessons));
  const [isAskingGrownUp, setIsAskingGrownUp] = useState(false);
  const palette = PALETTES[land.characterKey];
  const gap = SPACING.sm * scale;
  const maxRowHeight =
    (contentHeight - HEADER_HEIGHT * scale) / STAGES_PER_LAND - gap;

  /** Returns whether the lesson is open, and otherwise tells the child why not. */
  const requestLesson = useCallback(
    (lessonId: number) => {
      const access = getPieceAccess(
        {kind: 'lesson', id: lessonId},
        selectAccessContext(store.getState()),
      );
      if (access === 'paidLocked') {
        setIsAskingGrownUp(true);
      } else if (access === 'locked') {
        narrator.speak(['lessonLocked']);
      }
      return access === 'open';
    },
    [narrator, store],
  );

  const openLesson = useCallback(
    (lessonId: number) => {
      if (requestLesson(lessonId)) {
        navigation.navigate('LessonIntro', {lessonId});
      }
    },
    [navigation, requestLesson],
  );

  function openTheory(stageId: number) {
    if (requestLesson(getLessonId(stageId, 1))) {
      navigation.navigate('Theory', {stageId});
    }
  }

  return (
    <>
      <ScreenContent isCovered={isAskingGrownUp}>
        <Scenery characterKey={land.characterKey} variant="calm" />
        <ChildHeader
          color={palette.strong}
          title={t(land.titleKey)}
          titleVariant={isNarrow ? 'heading' : 'title'}
          onHearAgain={speakPrompt}>
          <LandBanner land={land} lessons={context.lessons} />
        </ChildHeader>
        <View
          style={[
            styles.stages,
            {
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingTop: gap / 2,
              paddingBottom: insets.bottom - gap / 2,
            },
          ]}>
          {STAGES.filter(stage => stage.landId === land.id).map(stage => (
            <StageRow
              key={stage.id}
              stage={stage}
              palette={palette}
              context={context}
              maxHeight={maxRowHeight}
              onOpenTheory={openTheory}
              onOpenLesson={openLesson}
            />
          ))}
        </View>
      </ScreenContent>
      {!isAskingGrownUp && <DoubleTapGuard isOverlay />}
      {isAskingGrownUp && (
        <AskGrownUpSheet
          characterKey={land.characterKey}
          onClose={() => setIsAskingGrownUp(false)}
        />
      )}
    </>
  );
}

export function StageListScreen({route}: ScreenProps<'StageList'>) {
  return (
    <WithGoalCelebration>
      <StageList land={getLand(route.params.landId)} />
    </WithGoalCelebration>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
  stages: {flex: 1, justifyContent: 'space-evenly'},
});
