import {memo} from 'react';
import {View, type ViewStyle} from 'react-native';
import {PALETTES} from '../../config/theme';
import type {KeyRectangle} from '../../domain/music/keyboardGeometry';
import {getPitchCharacter, spellKey} from '../../domain/music/pitch';
import {getKeyStyle} from './keyStyle';

interface PianoKeyProps {
  readonly rectangle: KeyRectangle;
  readonly label: string;
  readonly isTarget: boolean;
  readonly isPressed: boolean;
  /** Absent where the keyboard is a picture. */
  readonly onActivate?: (midi: number) => void;
}

interface KeyButtonProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly style: ViewStyle;
  readonly onPress: () => void;
}

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** A button for screen readers only. Touches go to the keyboard's gesture, which a Pressable would double. */
function KeyButton({label, isSelected, style, onPress}: KeyButtonProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      style={style}
    />
  );
}

export const PianoKey = memo(function PianoKeyView({
  rectangle,
  label,
  isTarget,
  isPressed,
  onActivate,
}: PianoKeyProps) {
  const palette = PALETTES[getPitchCharacter(spellKey(rectangle.midi))];
  const style = getKeyStyle(rectangle, palette, isPressed);
  if (!onActivate) {
    return <View style={style} />;
  }
  return (
    <KeyButton
      label={label}
      isSelected={isTarget}
      style={style}
      onPress={() => onActivate(rectangle.midi)}
    />
  );
});
