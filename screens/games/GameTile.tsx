import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Picture} from '../../components/art/Picture';
import {Button} from '../../components/buttons/Button';
import {PointingHand} from '../../components/buttons/PointingHand';
import {useLayout} from '../../components/layout/LayoutContext';
import {Pill} from '../../components/Pill';
import {COLORS, PALETTES, RADII, SPACING} from '../../config/theme';
import type {GameId} from '../../domain/games/gameId';
import {useAppStore} from '../../store/AppStoreContext';
import {GAME_THEMES} from './gameThemes';

/** In design points: what a tile adds to the height of its square picture. */
export const TILE_CAPTION_HEIGHT = 58;

interface GameTileProps {
  gameId: GameId;
  width: number;
  isSuggested: boolean;
  onPress(): void;
}

export function GameTile({gameId, width, isSuggested, onPress}: GameTileProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const bestScore = useAppStore(state => state.bestScores[gameId] ?? 0);
  const {palette} = GAME_THEMES[gameId];
  const name = t(`games.names.${gameId}`);
  const padding = 6 * scale;
  return (
    <View>
      <Button
        label={t('games.tile', {name, bestScore})}
        onPress={onPress}
        faceColor={palette.strong}
        edgeColor={palette.dark}
        edgeHeight={6}
        faceStyle={{width, padding}}>
        <Picture
          name={`games/${gameId}`}
          width={width - 2 * padding}
          style={{borderRadius: RADII.tile * scale}}
        />
        <AppText
          variant="number"
          color={COLORS.white}
          numberOfLines={1}
          style={{marginTop: padding}}>
          {name}
        </AppText>
      </Button>
      {bestScore > 0 && (
        <Pill style={styles.best}>
          <Icon name="crown" size={22 * scale} color={PALETTES.mi.strong} />
          <AppText aria-hidden variant="number">
            {bestScore}
          </AppText>
        </Pill>
      )}
      {isSuggested && <PointingHand style={styles.hand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  best: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.xs,
    paddingVertical: 0,
    borderWidth: 3,
    borderColor: COLORS.star,
    pointerEvents: 'none',
  },
  hand: {right: '6%', bottom: '20%'},
});
