import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {Pill} from '../../components/Pill';
import {COLORS, RADII, SPACING, TOUCH_TARGETS} from '../../config/theme';
import type {InputKind} from '../../domain/input';
import {useServices} from '../../services/ServicesContext';

const BAR_HEIGHTS = [10, 18, 13];
const RESTING_LEVEL_SCALE = 0.6;

/** Shows that the microphone is capturing; the bars follow its level. */
function ListeningIndicator() {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const {mic} = useServices().inputs;
  const level = useSharedValue(0);
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: RESTING_LEVEL_SCALE + level.get() * 0.7}],
  }));
  useEffect(
    () =>
      mic.subscribeToLevel(nextLevel =>
        level.set(withTiming(nextLevel, {duration: 100})),
      ),
    [level, mic],
  );
  return (
    <Animated.View
      aria-label={t('pause.listening')}
      style={[styles.bars, levelStyle]}>
      {BAR_HEIGHTS.map(height => (
        <View
          key={height}
          style={[styles.bar, {width: 4 * scale, height: height * scale}]}
        />
      ))}
    </Animated.View>
  );
}

interface InputChipProps {
  kind: InputKind;
  isListening: boolean;
  onPress(): void;
}

export function InputChip({kind, isListening, onPress}: InputChipProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const source = t(`common.inputs.${kind}`);
  const isCapturing = kind === 'mic' && isListening;
  return (
    <Pressable
      role="button"
      aria-label={t('pause.inputChip', {source})}
      accessibilityHint={isCapturing ? t('pause.listening') : undefined}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.hitArea,
        {height: TOUCH_TARGETS.child * scale},
        pressed && styles.pressed,
      ]}>
      <Pill
        edgeColor={COLORS.disabledEdge}
        style={[styles.chip, {height: 36 * scale}]}>
        <Icon name={kind} size={22 * scale} color={COLORS.textPrimary} />
        <AppText variant="badge" size={15 * scale} numberOfLines={1}>
          {source}
        </AppText>
        {kind === 'midi' && (
          <IconWell
            icon="check"
            size={16}
            color={COLORS.white}
            backgroundColor={COLORS.success}
          />
        )}
        {isCapturing && <ListeningIndicator />}
      </Pill>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hitArea: {justifyContent: 'center'},
  pressed: {transform: [{scale: 0.95}]},
  chip: {paddingHorizontal: SPACING.sm, gap: SPACING.xs},
  bars: {flexDirection: 'row', alignItems: 'center', gap: 2},
  bar: {borderRadius: RADII.pill, backgroundColor: COLORS.success},
});
