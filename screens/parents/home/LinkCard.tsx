import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/art/Icon';
import {Button} from '../../../components/buttons/Button';
import {IconWell} from '../../../components/IconWell';
import {COLORS, SPACING, type Palette} from '../../../config/theme';
import {useColumnLayout} from '../useColumnLayout';

interface LinkCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  palette: Palette;
  onPress(): void;
}

export function LinkCard({
  title,
  subtitle,
  icon,
  palette,
  onPress,
}: LinkCardProps) {
  const {scale, isTall, isStacked} = useColumnLayout();
  const spacing = (isTall ? SPACING.md : SPACING.sm) * scale;
  return (
    <Button
      label={title}
      hint={subtitle}
      onPress={onPress}
      faceColor={palette.base}
      edgeColor={palette.edge}
      edgeHeight={5}
      style={isStacked ? styles.fullWidth : styles.halfWidth}
      faceStyle={[styles.face, {gap: spacing, paddingHorizontal: spacing}]}>
      <IconWell
        icon={icon}
        size={isTall ? 56 : 40}
        color={palette.dark}
        backgroundColor={COLORS.white}
      />
      <View style={styles.text}>
        <AppText
          variant={isTall ? 'button' : 'badge'}
          color={COLORS.textOnNote}>
          {title}
        </AppText>
        <AppText
          variant={isTall ? 'paragraph' : 'caption'}
          color={COLORS.textOnNote}>
          {subtitle}
        </AppText>
      </View>
      {isTall && (
        <Icon name="chevronRight" size={20 * scale} color={COLORS.textOnNote} />
      )}
    </Button>
  );
}

const styles = StyleSheet.create({
  fullWidth: {width: '100%'},
  halfWidth: {flexBasis: '40%', flexGrow: 1},
  face: {flexDirection: 'row', paddingVertical: SPACING.xs},
  text: {flex: 1},
});
