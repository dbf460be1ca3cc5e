import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 40;

interface SwipeAreaProps {
  onPrevious(): void;
  onNext(): void;
  children: ReactNode;
}

/** Turns a page on a horizontal swipe: leftward for the next, rightward for the previous. */
export function SwipeArea({onPrevious, onNext, children}: SwipeAreaProps) {
  const gesture = usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate({translationX}) {
      if (translationX <= -SWIPE_DISTANCE) {
        onNext();
      } else if (translationX >= SWIPE_DISTANCE) {
        onPrevious();
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
