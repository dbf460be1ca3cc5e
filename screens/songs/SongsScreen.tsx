import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/art/Icon';
import {Scenery} from '../../components/art/Scenery';
import {CountPill} from '../../components/CountPill';
import {useLayout} from '../../components/layout/LayoutContext';
import {ScreenContent} from '../../components/ScreenContent';
import {TEAL} from '../../config/theme';
import {SONGS} from '../../content';
import {getPieceAccess} from '../../content/pieces';
import {countPassed} from '../../domain/progress/pieceProgress';
import {useAppStore, useAppStoreApi} from '../../store/AppStoreContext';
import {selectAccessContext} from '../../store/selectors';
import {AskGrownUpSheet} from '../AskGrownUpSheet';
import {ChildHeader} from '../ChildHeader';
import {WithGoalCelebration} from '../goal/WithGoalCelebration';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import type {AppNavigation} from '../navigation/routes';
import {SongGrid} from './SongGrid';

/** Sol's colour is that of the map's Songs button. */
const HOST_CHARACTER = 'sol';

function SongLibrary() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {scale} = useLayout();
  const store = useAppStoreApi();
  const passedCount = useAppStore(state => countPassed(state.progress.song));
  const speakPrompt = useSpokenPrompt(['songsPick']);
  const [isAskingGrownUp, setIsAskingGrownUp] = useState(false);
  const songCount = SONGS.length;

  const openSong = useCallback(
    (songId: number) => {
      const context = selectAccessContext(store.getState());
      if (getPieceAccess({kind: 'song', id: songId}, context) === 'open') {
        navigation.navigate('SongIntro', {songId});
      } else {
        setIsAskingGrownUp(true);
      }
    },
    [navigation, store],
  );

  return (
    <>
      <ScreenContent isCovered={isAskingGrownUp}>
        <Scenery characterKey={HOST_CHARACTER} variant="calm" />
        <ChildHeader
          color={TEAL.strong}
          title={t('songs.title')}
          onHearAgain={speakPrompt}>
          <CountPill
            label={t('songs.playedCount', {passedCount, songCount})}
            icon={<Icon name="songs" size={24 * scale} color={TEAL.dark} />}
            count={passedCount}
            total={songCount}
          />
        </ChildHeader>
        <SongGrid onPressSong={openSong} />
      </ScreenContent>
      {!isAskingGrownUp && <DoubleTapGuard isOverlay />}
      {isAskingGrownUp && (
        <AskGrownUpSheet
          characterKey={HOST_CHARACTER}
          onClose={() => setIsAskingGrownUp(false)}
        />
      )}
    </>
  );
}

export function SongsScreen() {
  return (
    <WithGoalCelebration>
      <SongLibrary />
    </WithGoalCelebration>
  );
}
