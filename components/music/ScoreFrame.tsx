import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FittedScore, Size} from '../../domain/engraving/fitScore';

interface ScoreFrameProps extends Size {
  readonly score: FittedScore;
  readonly children: ReactNode;
}

/** One picture of `width` by `height` for screen readers. Its children are positioned from the layout's origin. */
export function ScoreFrame({score, width, height, children}: ScoreFrameProps) {
  const {x: left, y: top} = score.origin;
  return (
    <View testID="staff" style={[styles.frame, {width, height}]}>
      <View
        importantForAccessibility="no-hide-descendants"
        style={[StyleSheet.absoluteFill, {left, top}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {pointerEvents: 'none'},
});
