import {useState, type ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {MaxFontScaleContext} from '../../../components/AppText';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Keyboard} from '../../../components/music/Keyboard';
import {COLORS, RADII, SPACING, TEAL} from '../../../config/theme';
import {getKeyboardRange} from '../../../domain/music/keyboardRange';
import {spellKey} from '../../../domain/music/pitch';

const WHITE_KEY_COUNT = 8;
const MIN_HEIGHT = 88;

interface TestKeyboardProps extends Pick<
  ComponentProps<typeof Keyboard>,
  'onKeyDown' | 'onKeyUp'
> {
  highlightedKeys: readonly number[];
}

/** Shows the octave of `highlightedKeys`, in the space that its section has left. */
export function TestKeyboard({
  highlightedKeys,
  ...keyHandlers
}: TestKeyboardProps) {
  const {scale} = useLayout();
  const [size, setSize] = useState({width: 0, height: 0});
  const targets = highlightedKeys.map(spellKey);
  const isInteractive = keyHandlers.onKeyDown !== undefined;
  return (
    <View testID="piano" aria-hidden={!isInteractive} style={styles.body}>
      <View
        style={[styles.area, {minHeight: MIN_HEIGHT * scale}]}
        onLayout={event => setSize(event.nativeEvent.layout)}>
        {size.width > 0 && (
          <View style={styles.keys}>
            {/* The names are sized to their keys, so they cannot follow the system's text size. */}
            <MaxFontScaleContext value={1}>
              <Keyboard
                {...keyHandlers}
                range={getKeyboardRange(
                  isInteractive ? [] : targets,
                  WHITE_KEY_COUNT,
                )}
                width={size.width}
                height={size.height}
                targets={targets}
                pressedKeys={[]}
                accentColor={TEAL.base}
              />
            </MaxFontScaleContext>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    padding: SPACING.xs,
    borderRadius: RADII.key,
    backgroundColor: COLORS.piano,
  },
  area: {flexGrow: 1},
  keys: {position: 'absolute'},
});
