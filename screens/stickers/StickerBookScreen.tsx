import {useState} from 'react';
import {Scenery} from '../../components/art/Scenery';
import {ScreenContent} from '../../components/ScreenContent';
import {LANDS, STICKERS} from '../../content';
import {listLandStickers} from '../../content/landStickers';
import type {NarrationLineId} from '../../content/narration';
import {getStickerTitleLineId} from '../../content/narration/stickers';
import type {Land, Sticker} from '../../domain/course';
import {getItemAt} from '../../domain/getItemAt';
import {getCharacterMidi} from '../../domain/music/pitch';
import {
  getLandAccess,
  getLandId,
  type AccessContext,
} from '../../domain/progress/access';
import {
  countEarnedStickers,
  findNewestSticker,
  isStickerEarned,
} from '../../domain/progress/stickerAwards';
import {useServices} from '../../services/ServicesContext';
import {AskGrownUpSheet} from '../AskGrownUpSheet';
import {useAccessContext} from '../hooks/useAccessContext';
import {useNarrator} from '../hooks/useNarrator';
import {usePlaybackSlot} from '../hooks/usePlaybackSlot';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import {AlbumPage} from './AlbumPage';
import {AlbumPager} from './AlbumPager';
import {AlbumTabBar} from './AlbumTabBar';

const NOTE_DURATION_MS = 700;

function getPromptLineId(land: Land, context: AccessContext): NarrationLineId {
  if (countEarnedStickers(listLandStickers(land), context.lessons) > 0) {
    return 'stickerBookTap';
  }
  return getLandAccess(land, context) === 'paidLocked'
    ? 'askGrownUp'
    : 'stickerBookEmptyPage';
}

export function StickerBookScreen() {
  const {pianoSampler} = useServices();
  const context = useAccessContext();
  const newestSticker = findNewestSticker(STICKERS, context.lessons);
  const [pageIndex, setPageIndex] = useState(
    newestSticker ? getLandId(newestSticker.unlockLessonId) - 1 : 0,
  );
  const [isAskingGrownUp, setIsAskingGrownUp] = useState(false);
  const land = getItemAt(LANDS, pageIndex);
  const narrator = useNarrator();
  const noteSlot = usePlaybackSlot();
  const speakPrompt = useSpokenPrompt([getPromptLineId(land, context)]);

  function respondToSticker(sticker: Sticker) {
    if (isStickerEarned(sticker, context.lessons)) {
      const midi = getCharacterMidi(sticker.characterKey);
      noteSlot.hold(
        pianoSampler.playSequence([
          {midi, startMs: 0, durationMs: NOTE_DURATION_MS},
        ]),
      );
      narrator.speak([getStickerTitleLineId(sticker.id)]);
    } else if (getLandAccess(land, context) === 'paidLocked') {
      setIsAskingGrownUp(true);
    } else {
      narrator.speak(['stickerBookHowToEarn']);
    }
  }

  return (
    <>
      <ScreenContent isCovered={isAskingGrownUp}>
        <Scenery characterKey={land.characterKey} />
        <AlbumTabBar
          pageIndex={pageIndex}
          onSelectPage={setPageIndex}
          onHearAgain={speakPrompt}
        />
        <AlbumPager
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          renderPage={pageLand => (
            <AlbumPage
              land={pageLand}
              context={context}
              newestSticker={newestSticker}
              onPressSticker={respondToSticker}
              onAskGrownUp={() => setIsAskingGrownUp(true)}
            />
          )}
        />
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
