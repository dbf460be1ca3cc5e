import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/art/Picture';
import {Button} from '../../components/buttons/Button';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES, RADII, SPACING} from '../../config/theme';
import {listLandStickers} from '../../content/landStickers';
import type {Land} from '../../domain/course';
import type {ProgressById} from '../../domain/progress/pieceProgress';
import {StickerCountPill} from './StickerCountPill';

interface InsideCoverProps {
  land: Land;
  lessons: ProgressById;
  /** Its width, or its height on an upright tablet. */
  length: number;
  /** Set when the land needs the plan. */
  onAskGrownUp?(): void;
}

/** The panel that faces a page's stickers: the land, its character's name and the count. */
export function InsideCover({
  land,
  lessons,
  length,
  onAskGrownUp,
}: InsideCoverProps) {
  const {t} = useTranslation();
  const {scale, isPortrait} = useLayout();
  const palette = PALETTES[land.characterKey];
  return (
    <View
      style={[
        styles.panel,
        isPortrait ? [styles.row, {height: length}] : {width: length},
        {backgroundColor: palette.light, borderRadius: RADII.tile * scale},
      ]}>
      <Picture name={`lands/${land.characterKey}`} width={length * 0.74} />
      <View style={[styles.details, {gap: SPACING.xs * scale}]}>
        <AppText
          role="heading"
          variant={isPortrait ? 'display' : 'button'}
          align="center">
          {t(`common.characters.${land.characterKey}`)}
        </AppText>
        <StickerCountPill stickers={listLandStickers(land)} lessons={lessons} />
      </View>
      {onAskGrownUp && (
        <Button
          label={t('common.askGrownUp')}
          onPress={onAskGrownUp}
          edgeColor={COLORS.amber}
          radius={RADII.tile}
          style={{width: 116 * scale}}
          faceStyle={[styles.row, styles.lock, {minHeight: 56 * scale}]}>
          <Picture name="props/paidLock" height={34 * scale} />
          <AppText size={12 * scale} style={styles.lockText}>
            {t('common.askGrownUp')}
          </AppText>
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', justifyContent: 'space-evenly'},
  row: {flexDirection: 'row'},
  details: {alignItems: 'center'},
  lock: {gap: 2, paddingHorizontal: SPACING.xs},
  lockText: {flex: 1},
});
