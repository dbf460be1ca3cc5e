import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {getPictureName} from '../../components/art/getPictureName';
import {Icon} from '../../components/art/Icon';
import {Picture} from '../../components/art/Picture';
import {Button} from '../../components/buttons/Button';
import {PointingHand} from '../../components/buttons/PointingHand';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {StarRow} from '../../components/StarRow';
import {useLanguage} from '../../config/i18n/useLanguage';
import {COLORS, PALETTES, PINK, RADII, SPACING, TEAL} from '../../config/theme';
import type {Song} from '../../domain/course';
import {
  UNPLAYED_PROGRESS,
  type PieceProgress,
} from '../../domain/progress/pieceProgress';
import {
  getSongDifficulty,
  type SongDifficulty,
} from '../../domain/songDifficulty';
import {BADGE_STYLES} from '../badgeStyles';

export type SongStatus = 'suggested' | 'open' | 'paidLocked';

const EDGE_COLORS: Record<SongStatus, string> = {
  suggested: PINK.strong,
  open: TEAL.base,
  paidLocked: COLORS.disabledEdge,
};
const DIFFICULTY_STYLES = {
  easy: {noteCount: 1, color: PALETTES.fa.dark},
  medium: {noteCount: 2, color: PALETTES.re.dark},
  hard: {noteCount: 3, color: PALETTES.si.dark},
};
/** In design points. Holds a title and an origin of three lines together. */
const TEXT_HEIGHT = 66;

function DifficultyMark({difficulty}: {difficulty: SongDifficulty}) {
  const {scale} = useLayout();
  const {noteCount, color} = DIFFICULTY_STYLES[difficulty];
  return (
    <View style={[styles.mark, styles.difficulty]}>
      {Array.from({length: noteCount}, (_, index) => (
        <Icon key={index} name="noteSingle" size={16 * scale} color={color} />
      ))}
    </View>
  );
}

function Achievements({bestStars, badges}: PieceProgress) {
  const {scale} = useLayout();
  return (
    <View style={styles.achievements}>
      <View style={styles.mark}>
        <StarRow starCount={bestStars} starSize={20 * scale} />
      </View>
      {badges.map(badge => (
        <IconWell
          key={badge}
          icon={BADGE_STYLES[badge].icon}
          size={26}
          color={COLORS.white}
          backgroundColor={BADGE_STYLES[badge].palette.dark}
          style={styles.badge}
        />
      ))}
    </View>
  );
}

interface SongTileProps {
  song: Song;
  status: SongStatus;
  progress?: PieceProgress;
  width: number;
  height: number;
  onPress(songId: number): void;
}

export const SongTile = memo(function SongTileView({
  song,
  status,
  progress = UNPLAYED_PROGRESS,
  width,
  height,
  onPress,
}: SongTileProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const origin = song.origin[useLanguage()];
  const difficulty = getSongDifficulty(song);
  const isLocked = status === 'paidLocked';
  const showsAchievements = !isLocked || progress.bestStars > 0;
  const label = [
    t(song.titleKey),
    origin,
    t(`songs.difficulty.${difficulty}`),
    showsAchievements && t('common.starCount', {count: progress.bestStars}),
    ...progress.badges.map(badge => t(`map.badges.${badge}`)),
    isLocked && t('common.askGrownUp'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Button
      label={label}
      onPress={() => onPress(song.id)}
      edgeColor={EDGE_COLORS[status]}
      edgeHeight={5}
      style={{width, height}}
      faceStyle={styles.face}>
      <View style={[styles.cover, {borderRadius: RADII.tile * scale}]}>
        <Picture
          name={getPictureName(`covers/${song.id}`)}
          resizeMode="cover"
          style={[StyleSheet.absoluteFill, isLocked && styles.faded]}
        />
        <DifficultyMark difficulty={difficulty} />
        {showsAchievements && <Achievements {...progress} />}
        {isLocked && (
          <Picture
            name="props/paidLock"
            height={46 * scale}
            style={styles.lock}
          />
        )}
      </View>
      <View style={[styles.text, {minHeight: TEXT_HEIGHT * scale}]}>
        <AppText variant="badge" align="center" numberOfLines={2}>
          {t(song.titleKey)}
        </AppText>
        <AppText
          variant="caption"
          size={12 * scale}
          color={COLORS.textSecondary}
          align="center"
          numberOfLines={2}>
          {origin}
        </AppText>
      </View>
      {status === 'suggested' && <PointingHand style={styles.hand} />}
    </Button>
  );
});

const styles = StyleSheet.create({
  face: {alignItems: 'stretch', padding: 3, paddingBottom: 0},
  cover: {flex: 1, overflow: 'hidden'},
  faded: {opacity: 0.7},
  mark: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
  difficulty: {position: 'absolute', top: SPACING.xs, left: SPACING.xs},
  achievements: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  badge: {borderWidth: 1.5, borderColor: COLORS.white},
  lock: {position: 'absolute', top: SPACING.xs, right: SPACING.xs},
  text: {justifyContent: 'center', paddingHorizontal: 2},
  hand: {right: 0, bottom: '36%'},
});
