import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture, type PictureName} from '../../../components/art/Picture';
import {COLORS, RADII, SPACING} from '../../../config/theme';
import {PLAN_CONTENTS} from './planContents';
import {usePlanLayout} from './usePlanLayout';

interface Benefit {
  readonly key: 'lands' | 'songs' | 'stickers';
  readonly total: number;
  readonly aspectRatio: number;
  /** A short window shows only the first `FAN_POSITIONS.length`. */
  readonly pictures: readonly PictureName[];
}

// prettier-ignore
const BENEFITS: readonly Benefit[] = [
  {
    key: 'lands',
    total: PLAN_CONTENTS.lands.paid,
    aspectRatio: 1,
    pictures: ['lands/re', 'lands/mi', 'lands/fa', 'lands/sol', 'lands/la', 'lands/si'],
  },
  {
    key: 'songs',
    total: PLAN_CONTENTS.songs.paid,
    aspectRatio: 4 / 3,
    pictures: ['covers/5', 'covers/12', 'covers/6', 'covers/9', 'covers/15'],
  },
  {
    key: 'stickers',
    total: PLAN_CONTENTS.stickerCount,
    aspectRatio: 1,
    pictures: ['stickers/12', 'stickers/56', 'stickers/27', 'stickers/20', 'stickers/35', 'stickers/44'],
  },
];

/** Back to front. */
const FAN_POSITIONS = [
  {width: '60%', left: 0, top: '6%', transform: [{rotate: '-9deg'}]},
  {width: '60%', right: 0, top: '6%', transform: [{rotate: '9deg'}]},
  {width: '76%', left: '12%', bottom: '4%'},
] as const;

function BenefitPictures({benefit}: {benefit: Benefit}) {
  const {isTall} = usePlanLayout();
  const {key, aspectRatio, pictures} = benefit;
  const shownPictures = isTall
    ? pictures
    : pictures.slice(0, FAN_POSITIONS.length);
  return (
    <View style={isTall ? styles.strip : styles.fan}>
      {shownPictures.map((name, index) => (
        <View
          key={name}
          style={[
            {aspectRatio},
            key === 'songs' && styles.cover,
            isTall ? styles.stripItem : [styles.fanItem, FAN_POSITIONS[index]],
          ]}>
          <Picture name={name} style={styles.picture} />
        </View>
      ))}
    </View>
  );
}

/** What the plan unlocks, in the app's own pictures. */
export function BenefitGallery() {
  const {t} = useTranslation();
  const {isTall} = usePlanLayout();
  return (
    <View style={isTall ? styles.rows : styles.tiles}>
      {BENEFITS.map(benefit => (
        <View key={benefit.key} style={isTall ? styles.row : styles.tile}>
          <AppText variant="badge" align="center" style={styles.label}>
            {t(`plan.benefits.${benefit.key}`, {total: benefit.total})}
          </AppText>
          <BenefitPictures benefit={benefit} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {paddingHorizontal: SPACING.xs},
  rows: {gap: SPACING.xl},
  row: {gap: SPACING.xs},
  tiles: {flexDirection: 'row', gap: SPACING.xs},
  tile: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  strip: {flexDirection: 'row', gap: SPACING.sm},
  stripItem: {flex: 1},
  fan: {width: '100%', maxWidth: 130, aspectRatio: 1.1},
  fanItem: {position: 'absolute'},
  cover: {
    overflow: 'hidden',
    borderRadius: RADII.key,
    borderWidth: 2,
    borderColor: COLORS.white,
    backgroundColor: COLORS.white,
  },
  picture: {position: 'absolute'},
});
