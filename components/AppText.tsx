import {createContext, useContext} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {
  COLORS,
  LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type TextVariant,
} from '../config/theme';
import {useLayout} from './layout/LayoutContext';

/**
 * The largest system text scale that applies. Children's screens are pictures of a fixed
 * size, so they keep 1; the parent area provides a larger limit.
 */
export const MaxFontScaleContext = createContext(1);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Replaces the variant's font size, and is not multiplied by the layout's scale. */
  size?: number;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  size,
  color = COLORS.textPrimary,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const {scale} = useLayout();
  const {fontFamily} = TEXT_VARIANTS[variant];
  const fontSize = size ?? TEXT_VARIANTS[variant].fontSize * scale;
  // A fixed line height does not shrink. In a frame rounded just below it, iOS then finds that no
  // size fits, and draws the text at 4 pt.
  const lineHeight = textProps.adjustsFontSizeToFit
    ? undefined
    : Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      style={[
        styles.text,
        {fontFamily, fontSize, lineHeight, color, textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
});
