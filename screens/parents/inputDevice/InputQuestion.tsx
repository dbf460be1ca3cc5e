import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {COLORS, SPACING} from '../../../config/theme';
import type {Profile} from '../../../domain/profile';
import {ChildTab, MIN_CHILD_TAB_WIDTH} from '../ChildTab';
import {useColumnLayout} from '../useColumnLayout';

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
  const {scale, textScale} = useColumnLayout();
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
      {profiles.map(child => {
        const preference = t(
          `inputDevice.choices.${child.inputPreference}.title`,
        );
        return (
          <ChildTab
            key={child.id}
            profile={child}
            detail={preference}
            label={`${child.name}: ${preference}`}
            isSelected={child.id === profile.id}
            onPress={() => onSelectProfile(child.id)}
            style={[styles.child, {flexBasis: MIN_CHILD_TAB_WIDTH * textScale}]}
          />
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
  child: {flexGrow: 1},
});
