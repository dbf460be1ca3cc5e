import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/art/Icon';
import {PALETTES, RADII, SPACING} from '../../config/theme';
import {useColumnLayout} from './useColumnLayout';

const TONES = {
  info: {icon: 'info', palette: PALETTES.la},
  success: {icon: 'check', palette: PALETTES.fa},
  warning: {icon: 'warning', palette: PALETTES.re},
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  text: string;
  /** Replaces the tone's icon. */
  icon?: IconName;
  /** A button that acts on the notice. */
  children?: ReactNode;
}

export function Notice({
  tone,
  text,
  icon = TONES[tone].icon,
  children,
}: NoticeProps) {
  const {scale, hasLargeText} = useColumnLayout();
  const {palette} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: palette.light}]}>
      <Icon
        name={icon}
        size={24 * scale}
        color={palette.dark}
        contrastColor={palette.light}
      />
      <AppText
        role={tone === 'info' ? undefined : 'alert'}
        variant="paragraph"
        style={styles.text}>
        {text}
      </AppText>
      {children && (
        <View style={hasLargeText ? styles.actionBelow : styles.actionBeside}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  text: {flex: 1},
  actionBeside: {maxWidth: '45%'},
  actionBelow: {width: '100%'},
});
