import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../components/art/Scenery';
import {ActionCard} from '../../components/buttons/ActionCard';
import {HEADER_HEIGHT} from '../../components/Header';
import {useLayout} from '../../components/layout/LayoutContext';
import {PALETTES, SPACING, TEAL} from '../../config/theme';
import {GAME_IDS} from '../../domain/games/gameId';
import {useAppStore} from '../../store/AppStoreContext';
import {ChildHeader} from '../ChildHeader';
import {WithGoalCelebration} from '../goal/WithGoalCelebration';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import type {AppNavigation} from '../navigation/routes';
import {GameTile, TILE_CAPTION_HEIGHT} from './GameTile';

const ROUTE_NAMES = {
  findKey: 'FindKey',
  highLow: 'HighLow',
  tapAlong: 'TapAlong',
} as const;

function GameList() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {insets, contentWidth, contentHeight, isPortrait, scale} = useLayout();
  const introductions = useAppStore(state => state.introductions);
  const speakPrompt = useSpokenPrompt(['gamesPick']);
  const suggestedGameId = GAME_IDS.find(
    gameId => !introductions.includes(gameId),
  );
  const gap = SPACING.lg * scale;
  const [columnCount, rowCount] = isPortrait ? [2, 2] : [GAME_IDS.length, 1];
  const tileWidth = Math.floor(
    Math.min(
      contentWidth / columnCount - gap,
      (contentHeight - HEADER_HEIGHT * scale) / rowCount -
        TILE_CAPTION_HEIGHT * scale -
        gap,
    ),
  );

  return (
    <>
      <Scenery characterKey="re" />
      <ChildHeader
        color={PALETTES.re.strong}
        title={t('games.title')}
        onHearAgain={speakPrompt}>
        <ActionCard
          icon="piano"
          palette={TEAL}
          label={t('games.freePlay')}
          onPress={() => navigation.navigate('FreePlay')}
        />
      </ChildHeader>
      <View
        style={[
          styles.tiles,
          {gap, paddingTop: gap / 2, paddingBottom: insets.bottom},
        ]}>
        {GAME_IDS.map(gameId => (
          <GameTile
            key={gameId}
            gameId={gameId}
            width={tileWidth}
            isSuggested={gameId === suggestedGameId}
            onPress={() => navigation.navigate(ROUTE_NAMES[gameId])}
          />
        ))}
      </View>
    </>
  );
}

export function GamesScreen() {
  return (
    <WithGoalCelebration>
      <GameList />
    </WithGoalCelebration>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
});
