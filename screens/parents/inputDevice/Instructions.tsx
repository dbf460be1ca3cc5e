import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Picture, type PictureName} from '../../../components/art/Picture';
import {SPACING} from '../../../config/theme';
import {NumberedSteps} from '../NumberedSteps';
import {useColumnLayout} from '../useColumnLayout';

/** In design points. */
const MAX_PICTURE_WIDTHS = {short: 170, tall: 270};
const MAX_TEXT_WIDTH = 340;

interface InstructionsProps {
  picture: PictureName;
  /** Numbered in order, above `children`. */
  steps?: readonly string[];
  children?: ReactNode;
}

export function Instructions({
  picture,
  steps = [],
  children,
}: InstructionsProps) {
  const {scale, textScale, gap, isTall} = useColumnLayout();
  return (
    <View style={[styles.columns, {gap}]}>
      <View
        style={[
          styles.picture,
          {maxWidth: MAX_PICTURE_WIDTHS[isTall ? 'tall' : 'short'] * scale},
        ]}>
        <Picture name={picture} />
      </View>
      <View style={[styles.text, {maxWidth: MAX_TEXT_WIDTH * textScale}]}>
        <NumberedSteps steps={steps} />
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: {width: '38%', aspectRatio: 10 / 7},
  text: {flex: 1, gap: SPACING.xs},
  actions: {gap: SPACING.sm, marginTop: SPACING.xs},
});
