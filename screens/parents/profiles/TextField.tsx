import {useContext, useState} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {AppText, MaxFontScaleContext} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {useLayout} from '../../../components/layout/LayoutContext';
import {
  COLORS,
  FONTS,
  PALETTES,
  RADII,
  SPACING,
  TEAL,
  TOUCH_TARGETS,
} from '../../../config/theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error: string | null;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const {scale} = useLayout();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      <AppText>{label}</AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        // In landscape, Android would otherwise cover the form with a full-screen editor.
        disableFullscreenUI
        maxFontSizeMultiplier={maxFontScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {minHeight: TOUCH_TARGETS.parent * scale, fontSize: 18 * scale},
          isFocused && styles.focused,
          error !== null && styles.invalid,
        ]}
      />
      {error !== null && (
        <View style={styles.error}>
          <Icon name="warning" size={16 * scale} color={PALETTES.do.dark} />
          <AppText
            role="alert"
            variant="caption"
            color={PALETTES.do.dark}
            style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    marginTop: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderWidth: 2,
    borderRadius: RADII.tile,
    borderColor: COLORS.muted,
    backgroundColor: COLORS.white,
    color: COLORS.textPrimary,
    fontFamily: FONTS.bodyBold,
    outlineWidth: 0,
  },
  focused: {borderColor: TEAL.strong},
  invalid: {borderColor: PALETTES.do.dark},
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 2,
  },
  errorText: {flex: 1},
});
