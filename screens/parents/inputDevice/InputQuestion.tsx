import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/buttons/Button';
import {useLayout} from '../../../components/layout/LayoutContext';
import {
  COLORS,
  RADII,
  SPACING,
  TEAL,
  TOUCH_TARGETS,
} from '../../../config/theme';
import type {Profile} from '../../../domain/profile';

const CHECK_SIZE = 16;

interface InputQuestionProps {
  profiles: readonly Profile[];
  profile: Profile;
  isWelcome: boolean;
  onSelectProfile(profileId: string): void;
}

/** Says whose preference is being chosen. With several children, it lists each one's preference. */
export function InputQuestion({
  profiles,
  profile,
  isWelcome,
  onSelectProfile,
}: InputQuestionProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  if (isWelcome) {
    return (
      <View style={styles.welcome}>
        <AppText role="heading" variant="heading" align="center">
          {t('inputDevice.welcome', {name: profile.name})}
        </AppText>
        <AppText
          variant="paragraph"
          color={COLORS.textSecondary}
          align="center">
          {t('inputDevice.welcomeHint')}
        </AppText>
      </View>
    );
  }
  if (profiles.length === 1) {
    return (
      <View style={styles.row}>
        <Avatar characterKey={profile.avatarCharacter} size={32 * scale} />
        <AppText role="heading" variant="button" style={styles.flexible}>
          {t('inputDevice.question', {name: profile.name})}
        </AppText>
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.children}>
      {profiles.map(({id, name, avatarCharacter, inputPreference}) => {
        const isSelected = id === profile.id;
        const preference = t(`inputDevice.choices.${inputPreference}.title`);
        return (
          <Button
            key={id}
            role="radio"
            isChecked={isSelected}
            label={`${name}: ${preference}`}
            onPress={() => onSelectProfile(id)}
            radius={RADII.tile}
            hasBorder
            faceColor={isSelected ? TEAL.light : COLORS.white}
            edgeColor={isSelected ? TEAL.strong : COLORS.border}
            style={styles.child}
            faceStyle={[
              styles.face,
              {minHeight: TOUCH_TARGETS.parent * scale},
            ]}>
            <Avatar characterKey={avatarCharacter} size={34 * scale} />
            <View style={styles.child}>
              <AppText>{name}</AppText>
              <AppText variant="caption" color={COLORS.textSecondary}>
                {preference}
              </AppText>
            </View>
            {/* Always takes its width, so that selecting a child does not rewrap the row. */}
            <View style={{width: CHECK_SIZE * scale}}>
              {isSelected && (
                <Icon
                  name="check"
                  size={CHECK_SIZE * scale}
                  color={TEAL.dark}
                />
              )}
            </View>
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  welcome: {flexGrow: 1, justifyContent: 'center'},
  flexible: {flex: 1},
  children: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  child: {flexGrow: 1, flexShrink: 1},
  face: {flexDirection: 'row', gap: 6, paddingHorizontal: 6},
});
