import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/art/Icon';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/buttons/Button';
import {IconWell} from '../../../components/IconWell';
import {useLayout} from '../../../components/layout/LayoutContext';
import {COLORS, PALETTES, SPACING, TEAL} from '../../../config/theme';
import {MAX_PROFILE_COUNT, type Profile} from '../../../domain/profile';
import {countPassed} from '../../../domain/progress/pieceProgress';
import {useAppStore} from '../../../store/AppStoreContext';
import type {ScreenProps} from '../../navigation/routes';
import {Notice} from '../Notice';
import {ParentScreen} from '../ParentScreen';

const AVATAR_SIZE = 62;

function ProfileCard({profile, onPress}: {profile: Profile; onPress(): void}) {
  const {t} = useTranslation();
  const {scale} = useLayout();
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
        size={AVATAR_SIZE * scale}
      />
      <View style={styles.text}>
        <AppText variant="button" numberOfLines={2}>
          {profile.name}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="edit" size={22 * scale} color={TEAL.dark} />
    </Button>
  );
}

export function ProfilesScreen({navigation}: ScreenProps<'Profiles'>) {
  const {t} = useTranslation();
  const profiles = useAppStore(state => state.profiles);
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  return (
    <ParentScreen title={t('profiles.title')}>
      <View style={styles.grid}>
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
          <Button
            label={t('profiles.add')}
            onPress={() => navigation.navigate('ProfileEditor')}
            style={styles.card}
            faceStyle={styles.cardFace}>
            <IconWell
              icon="plus"
              size={AVATAR_SIZE}
              color={TEAL.dark}
              backgroundColor={TEAL.light}
            />
            <AppText variant="button" color={TEAL.dark} style={styles.text}>
              {t('profiles.add')}
            </AppText>
          </Button>
        )}
      </View>
      {isFull && (
        <Notice
          tone="info"
          text={t('profiles.limit', {count: MAX_PROFILE_COUNT})}
        />
      )}
      <Notice tone="info" icon="lock" text={t('profiles.localOnly')} />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  card: {width: '49%'},
  cardFace: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
