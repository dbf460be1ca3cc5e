import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import type {ButtonBaseProps} from '../../components/buttons/Button';
import {ChoiceButton} from '../../components/buttons/ChoiceButton';
import {ChildName} from '../../components/ChildName';
import {COLORS, SPACING} from '../../config/theme';
import type {Profile} from '../../domain/profile';
import {useColumnLayout} from './useColumnLayout';

/** In design points, as are the sizes below. */
export const MIN_CHILD_TAB_WIDTH = 144;
const AVATAR_SIZES = {short: 34, tall: 44};
const LONG_NAME_SIZES = {short: 12, tall: 13};

interface ChildTabProps extends Omit<ButtonBaseProps, 'isDisabled'> {
  profile: Profile;
  /** The line under the name. */
  detail: string;
  isSelected: boolean;
}

/** Selects the child that a screen is about. */
export function ChildTab({profile, detail, ...buttonProps}: ChildTabProps) {
  const {scale, isTall} = useColumnLayout();
  const sizeKey = isTall ? 'tall' : 'short';
  const spacing = SPACING.xs * scale;
  return (
    <ChoiceButton
      {...buttonProps}
      faceStyle={[styles.face, {padding: spacing, gap: spacing}]}>
      <Avatar
        characterKey={profile.avatarCharacter}
        size={AVATAR_SIZES[sizeKey] * scale}
      />
      <View style={[styles.text, isTall && styles.clearOfCheck]}>
        <ChildName
          name={profile.name}
          longNameSize={LONG_NAME_SIZES[sizeKey]}
        />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      </View>
    </ChoiceButton>
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
  text: {flex: 1},
  clearOfCheck: {paddingRight: SPACING.sm},
});
