import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {useLayout} from '../../components/layout/LayoutContext';
import {Pill} from '../../components/Pill';
import {COLORS} from '../../config/theme';

/** Says that the screen stands in for the microphone. It straddles the piano's top edge and takes no touch. */
export function MicrophoneNotice({
  pianoPanelHeight,
}: {
  pianoPanelHeight: number;
}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <View style={[styles.layer, {bottom: pianoPanelHeight - 10 * scale}]}>
      <Pill role="alert" accessible color={COLORS.amber} style={styles.pill}>
        <Icon name="mic" size={16 * scale} color={COLORS.textOnNote} />
        <AppText size={13 * scale} color={COLORS.textOnNote}>
          {t('pause.microphoneOff')}
        </AppText>
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {paddingVertical: 1},
});
