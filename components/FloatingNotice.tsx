import {StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS} from '../config/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './art/Icon';
import {useLayout} from './layout/LayoutContext';
import {Pill} from './Pill';

const MAX_WIDTH_RATIO = 0.72;

interface FloatingNoticeProps {
  icon: IconName;
  text: string;
  position: Pick<ViewStyle, 'top' | 'bottom'>;
}

/** A centred line of text over the screen. It is announced, and never takes a touch. */
export function FloatingNotice({icon, text, position}: FloatingNoticeProps) {
  const {contentWidth, scale} = useLayout();
  return (
    <View style={[styles.layer, position]}>
      <Pill
        role="alert"
        accessible
        color={COLORS.amber}
        style={[styles.pill, {maxWidth: contentWidth * MAX_WIDTH_RATIO}]}>
        <Icon
          name={icon}
          size={16 * scale}
          color={COLORS.textOnNote}
          contrastColor={COLORS.amber}
        />
        <AppText
          size={13 * scale}
          color={COLORS.textOnNote}
          style={styles.text}>
          {text}
        </AppText>
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {paddingVertical: 2},
  text: {flexShrink: 1},
});
