import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../components/layout/LayoutContext';
import {Keyboard} from '../../components/music/Keyboard';
import {COLORS, RADII} from '../../config/theme';

/** The piano's body above the keys, in design points. */
const RIM_HEIGHT = 6;

export type PianoPanelProps = Omit<ComponentProps<typeof Keyboard>, 'width'>;

/** Returns the height that a panel with keys of `keyboardHeight` takes at the bottom of the window. */
export function getPianoPanelHeight(
  keyboardHeight: number,
  {scale, insets}: ReturnType<typeof useLayout>,
): number {
  return RIM_HEIGHT * scale + keyboardHeight + insets.bottom;
}

/** The keyboard in its dark body, across the bottom of the window. */
export function PianoPanel(keyboardProps: PianoPanelProps) {
  const {insets, contentWidth, scale} = useLayout();
  const radius = RADII.card * scale;
  return (
    <View
      testID="piano"
      style={[
        styles.body,
        {
          paddingTop: RIM_HEIGHT * scale,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
          borderTopLeftRadius: radius,
          borderTopRightRadius: radius,
        },
      ]}>
      <Keyboard {...keyboardProps} width={contentWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: COLORS.piano,
  },
});
