import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/buttons/Button';
import {ChildName} from '../../../components/ChildName';
import {IconWell} from '../../../components/IconWell';
import {COLORS, PALETTES, SPACING, TEAL} from '../../../config/theme';
import {MAX_PROFILE_COUNT, type Profile} from '../../../domain/profile';
import {countPassed} from '../../../domain/progress/pieceProgress';
import {useAppStore} from '../../../store/AppStoreContext';
import type {ScreenProps} from '../../navigation/routes';
import {Notice} from '../Notice';
import {ParentScreen} from '../ParentScreen';
import {ProfileGrid} from '../ProfileGrid';
import {TabletIllustration} from '../TabletIllustration';
import {useColumnLayout} from '../useColumnLayout';

/** In design points. */
const AVATAR_SIZES = {short: 62, tall: 120};
/** More cards fill a tablet by themselves. */
const MAX_PROFILES_WITH_ILLUSTRATION = 1;

interface ProfileCardProps {
  profile: Profile;
  onPress(): void;
}

function ProfileCard({profile, onPress}: ProfileCardProps) {
  const {t} = useTranslation();
  const {scale, isTall} = useColumnLayout();
  const readProgress = useAppStore(state => state.readProgress);
  const details = [
    t('profiles.lessonsPassed', {
      count: countPassed(readProgress(profile.id).lesson),
    }),
    profile.birthYear !== null &&
      t('profiles.bornIn', {year: profile.birthYear}),
  ];
  return (
    <Button
      label={t('profiles.edit', {name: profile.name})}
      onPress={onPress}
      edgeColor={PALETTES[profile.avatarCharacter].base}
      style={styles.card}
      faceStyle={styles.cardFace}>
      <Avatar
        characterKey={profile.avatarCharacter}
        size={AVATAR_SIZES[isTall ? 'tall' : 'short'] * scale}
      />
      <View style={styles.text}>
        <ChildName variant="button" name={profile.name} />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="edit" size={22 * scale} color={TEAL.dark} />
    </Button>
  );
}

function AddProfileCard({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const {isTall} = useColumnLayout();
  return (
    <Button
      label={t('profiles.add')}
      onPress={onPress}
      style={styles.card}
      faceStyle={styles.cardFace}>
      <IconWell
        icon="plus"
        size={AVATAR_SIZES[isTall ? 'tall' : 'short']}
        color={TEAL.dark}
        backgroundColor={TEAL.light}
      />
      <AppText variant="button" color={TEAL.dark} style={styles.text}>
        {t('profiles.add')}
      </AppText>
    </Button>
  );
}

export function ProfilesScreen({navigation}: ScreenProps<'Profiles'>) {
  const {t} = useTranslation();
  const profiles = useAppStore(state => state.profiles);
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  return (
    <ParentScreen title={t('profiles.title')}>
      <ProfileGrid>
        {profiles.map(profile => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            onPress={() =>
              navigation.navigate('ProfileEditor', {profileId: profile.id})
            }
          />
        ))}
        {!isFull && (
          <AddProfileCard
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        )}
      </ProfileGrid>
      {isFull && (
        <Notice
          tone="info"
          text={t('profiles.limit', {count: MAX_PROFILE_COUNT})}
        />
      )}
      <Notice tone="info" icon="lock" text={t('profiles.localOnly')} />
      {profiles.length <= MAX_PROFILES_WITH_ILLUSTRATION && (
        <TabletIllustration characterKey="fa" />
      )}
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  cardFace: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
