import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {StickerPicture} from '../../../components/art/StickerPicture';
import {Entrance, Loop} from '../../../components/motion/Motion';
import {Pill} from '../../../components/Pill';
import {COLORS, PALETTES} from '../../../config/theme';
import {STICKERS} from '../../../content';
import {getItemAt} from '../../../domain/getItemAt';
import {useSoundEffects} from '../../hooks/useSoundEffects';
import {useTimeout} from '../../hooks/useTimeout';

/** After the third star. */
const REVEAL_DELAY_MS = 900;

/** A sticker rises out of a gift box. */
export function StickerReveal({
  stickerId,
  size,
}: {
  stickerId: number;
  size: number;
}) {
  const {t} = useTranslation();
  const playEffect = useSoundEffects();
  const title = t(getItemAt(STICKERS, stickerId - 1).titleKey);

  useTimeout(REVEAL_DELAY_MS, () => playEffect('sticker'));

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('result.newSticker')} ${title}`}
      style={styles.column}>
      <Entrance preset="rise" delayMs={REVEAL_DELAY_MS} style={styles.column}>
        <Pill color={PALETTES.si.dark} style={styles.label}>
          <AppText variant="badge" color={COLORS.white}>
            {t('result.newSticker')}
          </AppText>
        </Pill>
        <View style={[styles.rosette, {width: size, height: size}]}>
          <Loop preset="spin" style={styles.backdrop}>
            <Picture name="props/rosette" width={size} />
          </Loop>
          <StickerPicture stickerId={stickerId} size={size * 0.86} />
        </View>
      </Entrance>
      <Picture
        name="props/giftOpen"
        width={size * 0.68}
        style={{marginTop: -size * 0.1}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center'},
  label: {zIndex: 1, marginBottom: -10},
  rosette: {alignItems: 'center', justifyContent: 'center'},
  backdrop: {position: 'absolute'},
});
