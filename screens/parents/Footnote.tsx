import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/art/Icon';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, SPACING} from '../../config/theme';

interface FootnoteProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function Footnote({icon, text, style}: FootnoteProps) {
  const {scale} = useLayout();
  return (
    <View style={[styles.row, style]}>
      <Icon
        name={icon}
        size={18 * scale}
        color={COLORS.textSecondary}
        contrastColor={COLORS.white}
      />
      <AppText
        variant="caption"
        color={COLORS.textSecondary}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
