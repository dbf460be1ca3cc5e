import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  COLORS,
  getShadow,
  RADII,
  SPACING,
  type TextVariant,
} from '../config/theme';
import {AppText} from './AppText';
import {useLayout} from './layout/LayoutContext';

export const HEADER_HEIGHT = 72;

interface HeaderProps {
  color: string;
  title: string;
  titleVariant?: TextVariant;
  isTitleCentered?: boolean;
  /** In design points. */
  height?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The coloured panel with round bottom corners at the top of a screen. */
export function Header({
  color,
  title,
  titleVariant = 'title',
  isTitleCentered = false,
  height = HEADER_HEIGHT,
  leading,
  trailing,
}: HeaderProps) {
  const {insets, scale} = useLayout();
  const radius = RADII.header * scale;
  return (
    <View
      style={[
        styles.header,
        {
          height: insets.top + height * scale,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          gap: SPACING.md * scale,
          borderBottomLeftRadius: radius,
          borderBottomRightRadius: radius,
          backgroundColor: color,
          boxShadow: getShadow(color),
        },
      ]}>
      {leading}
      <AppText
        role="heading"
        variant={titleVariant}
        color={COLORS.white}
        align={isTitleCentered ? 'center' : 'left'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', zIndex: 1},
  title: {flex: 1},
});
