import {useMemo, useState} from 'react';
import {getPlayablePiece} from '../../content/pieces';
import {getLessonIntroPages} from '../../content/theory';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import type {ScreenProps} from '../navigation/routes';
import {PieceIntro} from './demo/PieceIntro';
import {PieceAccessGuard} from './PieceAccessGuard';
import {TheoryPager} from './theory/TheoryPager';

export function LessonIntroScreen({route}: ScreenProps<'LessonIntro'>) {
  const {lessonId} = route.params;
  const pieceRef = useMemo(
    () => ({kind: 'lesson', id: lessonId}) as const,
    [lessonId],
  );
  const pages = getLessonIntroPages(lessonId);
  const [hasSeenTheory, setHasSeenTheory] = useState(pages.length === 0);

  return (
    <PieceAccessGuard pieceRef={pieceRef}>
      {hasSeenTheory ? (
        <DoubleTapGuard>
          <PieceIntro pieceRef={pieceRef} openingLineIds={['listenFirst']} />
        </DoubleTapGuard>
      ) : (
        <TheoryPager
          pages={pages}
          characterKey={getPlayablePiece(pieceRef).guideCharacter}
          onDone={() => setHasSeenTheory(true)}
        />
      )}
    </PieceAccessGuard>
  );
}
