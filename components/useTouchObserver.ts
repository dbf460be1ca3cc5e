import {useLayoutEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';
import {
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

type Touches = GestureTouchEvent['changedTouches'];

interface TouchListeners {
  onDown(touches: Touches): void;
  /** The touches were lifted or cancelled. */
  onUp?(touches: Touches): void;
  /** No touch is left. */
  onFinalize?(): void;
}

/** Android ends a cancelled gesture itself, and must not be re-entered while it does. */
const NEEDS_END_AFTER_CANCEL = Platform.OS === 'ios';

/**
 * Returns a gesture that reports every finger to the JS thread and never activates.
 *
 * A manual gesture does not end by itself, and on iOS an unfinished recogniser keeps the other
 * touch handlers from resetting, which freezes every button. It is ended on the UI thread, because
 * a call from the JS thread could arrive late and cancel the next touch.
 */
export function useTouchObserver(testID: string, listeners: TouchListeners) {
  const listenersRef = useRef<TouchListeners | null>(null);
  useLayoutEffect(() => {
    listenersRef.current = listeners;
    return () => {
      listenersRef.current = null;
    };
  });

  const config = useMemo(() => {
    const reportDown = (touches: Touches) =>
      listenersRef.current?.onDown(touches);
    const reportUp = (touches: Touches) =>
      listenersRef.current?.onUp?.(touches);
    const reportFinalize = () => listenersRef.current?.onFinalize?.();
    return {
      testID,
      onTouchesDown: (event: GestureTouchEvent) => {
        'worklet';
        scheduleOnRN(reportDown, event.changedTouches);
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        scheduleOnRN(reportUp, event.changedTouches);
        if (event.numberOfTouches === 0) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel: (event: GestureTouchEvent) => {
        'worklet';
        scheduleOnRN(reportUp, event.changedTouches);
        if (NEEDS_END_AFTER_CANCEL) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onFinalize: () => {
        'worklet';
        scheduleOnRN(reportFinalize);
      },
    };
  }, [testID]);
  return useManualGesture(config);
}
