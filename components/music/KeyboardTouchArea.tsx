import {useEffect, useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  findKeyAt,
  type KeyRectangle,
} from '../../domain/music/keyboardGeometry';
import {
  createKeyboardPointers,
  type KeyHandlers,
} from '../../domain/music/keyboardPointers';
import {useTouchObserver} from '../useTouchObserver';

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

  const gesture = useTouchObserver('keyboard', {
    onDown(touches) {
      for (const {id, x, y} of touches) {
        const key = findKeyAt(keys, x, y);
        if (key) {
          pointers.pressKey(id, key.midi);
        }
      }
    },
    onUp: touches => touches.forEach(({id}) => pointers.releasePointer(id)),
    onFinalize: pointers.releaseAll,
  });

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
