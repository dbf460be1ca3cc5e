import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FittedScore, Size} from '../../domain/engraving/fitScore';

interface ScoreFrameProps extends Size {
  readonly score: FittedScore;
  readonly children: ReactNode;
}

/** One picture of `width` by `height` for screen readers. Its children are positioned from the layout's origin. */
export function ScoreFrame({score, width, height, children}: ScoreFrameProps) {
  const {t} = useTranslation();
  const {x: left, y: top} = score.origin;
  return (
    <View
      accessible
      role="img"
      aria-label={t('music.staff')}
      testID="staff"
      style={[styles.frame, {width, height}]}>
      <View style={[StyleSheet.absoluteFill, {left, top}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {pointerEvents: 'none'},
});
