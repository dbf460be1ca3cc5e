import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPlayablePiece} from '../../content/pieces';
import {createPlayRun} from '../../domain/play/playRun';
import type {ScreenProps} from '../navigation/routes';
import {PieceDemo} from './demo/PieceDemo';
import {PieceAccessGuard} from './PieceAccessGuard';
import {PiecePlayer} from './play/PiecePlayer';

export function PlayScreen({route}: ScreenProps<'Play'>) {
  const {t} = useTranslation();
  const {pieceRef, mode} = route.params;
  const {piece, guideCharacter} = useMemo(
    () => getPlayablePiece(pieceRef),
    [pieceRef],
  );
  const initialRun = useMemo(() => createPlayRun(piece, mode), [mode, piece]);
  const [isHearingPassage, setIsHearingPassage] = useState(
    mode.kind === 'hardPart',
  );
  const [restartCount, setRestartCount] = useState(0);

  return (
    <PieceAccessGuard pieceRef={pieceRef}>
      {isHearingPassage ? (
        <PieceDemo
          piece={initialRun.piece}
          clipId={null}
          characterKey={guideCharacter}
          title={t('lesson.modes.hardPart')}
          initialTempo="slow"
          openingLineIds={['hardPartListen']}
          onMyTurn={() => setIsHearingPassage(false)}
        />
      ) : (
        <PiecePlayer
          key={restartCount}
          pieceRef={pieceRef}
          initialRun={initialRun}
          characterKey={guideCharacter}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      )}
    </PieceAccessGuard>
  );
}
