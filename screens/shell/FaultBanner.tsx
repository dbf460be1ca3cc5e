import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {useLayout} from '../../components/layout/LayoutContext';
import {Pill} from '../../components/Pill';
import {COLORS} from '../../config/theme';
import {useAppStore} from '../../store/AppStoreContext';

const SOUND_FAILURE_DISPLAY_MS = 5000;
const WRITE_RETRY_INTERVAL_MS = 10_000;

/** Shows a failed save until a retry succeeds, or briefly the text of a sound that failed. It never takes a touch. */
export function FaultBanner() {
  const {t} = useTranslation();
  const {insets, contentWidth, scale} = useLayout();
  const hasUnsavedWrites = useAppStore(state => state.hasUnsavedWrites);
  const retryWrites = useAppStore(state => state.retryWrites);
  const soundFailure = useAppStore(state => state.soundFailure);
  const setSoundFailure = useAppStore(state => state.setSoundFailure);

  useEffect(() => {
    if (!hasUnsavedWrites) {
      return undefined;
    }
    const interval = setInterval(retryWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasUnsavedWrites, retryWrites]);

  useEffect(() => {
    if (!soundFailure) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSoundFailure(null),
      SOUND_FAILURE_DISPLAY_MS,
    );
    return () => clearTimeout(timer);
  }, [setSoundFailure, soundFailure]);

  if (!hasUnsavedWrites && !soundFailure) {
    return null;
  }
  const soundText = soundFailure?.caption ?? t('faults.soundFailed');
  return (
    <View style={[styles.layer, {top: insets.top + 2}]}>
      <Pill
        role="alert"
        accessible
        color={COLORS.piano}
        style={{maxWidth: contentWidth * 0.72}}>
        <Icon
          name={hasUnsavedWrites ? 'warning' : 'speaker'}
          size={20 * scale}
          color={COLORS.amber}
          contrastColor={COLORS.piano}
        />
        <AppText variant="caption" color={COLORS.white} style={styles.text}>
          {hasUnsavedWrites ? t('faults.unsaved') : soundText}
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
  text: {flexShrink: 1},
});
