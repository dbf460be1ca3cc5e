import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {StickerPicture} from '../../components/art/StickerPicture';
import {PointingHand} from '../../components/buttons/PointingHand';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {Entrance} from '../../components/motion/Motion';
import {COLORS, PALETTES, RADII} from '../../config/theme';
import type {Sticker} from '../../domain/course';

/** In design points: two lines of a name. */
const NAME_HEIGHT = 36;
const TILT_DEGREES = 4;
const SILHOUETTE_SCALE = 0.76;

interface StickerSlotProps {
  sticker: Sticker;
  isEarned: boolean;
  isNewest: boolean;
  width: number;
  height: number;
  onPress(sticker: Sticker): void;
}

export function StickerSlot({
  sticker,
  isEarned,
  isNewest,
  width,
  height,
  onPress,
}: StickerSlotProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const [pressCount, setPressCount] = useState(0);
  const palette = PALETTES[sticker.characterKey];
  const size = Math.min(width, height - NAME_HEIGHT * scale);
  // Stickers that are not quite straight look stuck in by hand.
  const tiltDegrees = sticker.id % 2 === 0 ? TILT_DEGREES : -TILT_DEGREES;

  function handlePress() {
    setPressCount(pressCount + 1);
    onPress(sticker);
  }

  return (
    <Pressable
      role="button"
      aria-label={
        isEarned
          ? t(sticker.titleKey)
          : t('stickerBook.unearned', {lessonId: sticker.unlockLessonId})
      }
      onPress={handlePress}
      style={({pressed}) => [
        styles.center,
        {width, height},
        pressed && styles.pressed,
      ]}>
      <View style={[styles.center, {width: size, height: size}]}>
        <View
          style={[
            styles.mount,
            isEarned
              ? {backgroundColor: palette.light}
              : [styles.emptyMount, {borderColor: palette.edge}],
          ]}
        />
        <Entrance
          key={pressCount}
          preset={pressCount > 0 ? 'wiggle' : 'fadeIn'}>
          <View
            style={isEarned && {transform: [{rotate: `${tiltDegrees}deg`}]}}>
            <StickerPicture
              stickerId={sticker.id}
              size={isEarned ? size : size * SILHOUETTE_SCALE}
              isSilhouette={!isEarned}
            />
          </View>
        </Entrance>
        {isNewest && pressCount === 0 && <PointingHand style={styles.hand} />}
      </View>
      <View style={[styles.name, {height: NAME_HEIGHT * scale}]}>
        {isEarned ? (
          <AppText
            size={12.5 * scale}
            color={palette.dark}
            align="center"
            numberOfLines={2}>
            {t(sticker.titleKey)}
          </AppText>
        ) : (
          <IconWell
            icon="gift"
            size={26}
            color={COLORS.white}
            backgroundColor={PALETTES.si.strong}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
  pressed: {transform: [{scale: 0.94}]},
  mount: {position: 'absolute', inset: '4%', borderRadius: RADII.pill},
  emptyMount: {borderWidth: 2, borderStyle: 'dashed'},
  hand: {right: 0, bottom: 0},
  name: {alignItems: 'center', paddingHorizontal: 2},
});
