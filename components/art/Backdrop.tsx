import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface BackdropProps {
  /** At least two gradient colours, evenly spaced from top to bottom. */
  readonly colors: readonly string[];
  readonly children: ReactNode;
}

/** Fills its parent with a vertical gradient and decorations that take no touches. */
export function Backdrop({colors, children}: BackdropProps) {
  const gradientId = `${useId()}backdrop`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {overflow: 'hidden', pointerEvents: 'none'},
});
