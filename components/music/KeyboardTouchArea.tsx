import {useEffect, useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import {
  findKeyAt,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import {
  createKeyboardPointers,
  type KeyHandlers,
} from '../../domain/music/keyboardPointers';

interface KeyboardTouchAreaProps {
  readonly keys: readonly KeyRectangle[];
  /** Must keep its identity, or every held key is released. */
  readonly handlers: KeyHandlers;
  readonly children: ReactNode;
}

/** Presses the key under each new pointer. Moves are ignored, so a wobbling finger stays on its key. */
export function KeyboardTouchArea({
  keys,
  handlers,
  children,
}: KeyboardTouchAreaProps) {
  const pointers = useMemo(() => createKeyboardPointers(handlers), [handlers]);
  useEffect(() => pointers.releaseAll, [pointers]);

  const config = useMemo(() => {
    const releaseTouches = ({changedTouches}: GestureTouchEvent) =>
      changedTouches.forEach(touch => pointers.releasePointer(touch.id));
    return {
      testID: 'keyboard',
      // The sampler and the session run on the JS thread. The gesture only observes touches
      // and is never ended from here: that call is asynchronous, and could cancel the next press.
      disableReanimated: true,
      onTouchesDown: ({changedTouches}: GestureTouchEvent) => {
        for (const {id, x, y} of changedTouches) {
          const key = findKeyAt(keys, x, y);
          if (key) {
            pointers.pressKey(id, key.midi);
          }
        }
      },
      onTouchesUp: releaseTouches,
      onTouchesCancel: releaseTouches,
      onFinalize: pointers.releaseAll,
    };
  }, [keys, pointers]);
  const gesture = useManualGesture(config);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
});
