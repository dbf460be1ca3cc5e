import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Scenery} from '../../components/art/Scenery';
import {getPieceAccess, getPlayablePiece} from '../../content/pieces';
import type {PieceRef} from '../../domain/play/pieceRef';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';
import {AskGrownUpSheet} from '../AskGrownUpSheet';
import type {AppNavigation} from '../navigation/routes';

/** Shows its children only for an open piece. It asks once, so a plan that lapses never interrupts a piece. */
export function PieceAccessGuard({
  pieceRef,
  children,
}: {
  pieceRef: PieceRef;
  children: ReactNode;
}) {
  const navigation = useNavigation<AppNavigation>();
  const store = useAppStoreApi();
  const [access] = useState(() =>
    getPieceAccess(pieceRef, selectAccessContext(store.getState())),
  );
  if (access === 'open') {
    return children;
  }
  const {guideCharacter} = getPlayablePiece(pieceRef);
  return (
    <>
      <Scenery characterKey={guideCharacter} />
      <AskGrownUpSheet
        characterKey={guideCharacter}
        onClose={() => navigation.popTo('LandMap')}
      />
    </>
  );
}
