import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {SPACING} from '../../../config/theme';
import type {Profile, ProfileDetails} from '../../../domain/profile';
import {useAppStore, useAppStoreApi} from '../../../store/AppStoreContext';
import type {ScreenProps} from '../../navigation/routes';
import {useBackInterceptor} from '../../navigation/useBackInterceptor';
import {ConfirmationSheet} from '../ConfirmationSheet';
import {ParentScreen} from '../ParentScreen';
import {TabletIllustration} from '../TabletIllustration';
import {useColumnLayout} from '../useColumnLayout';
import {AvatarPicker} from './AvatarPicker';
import {TextField} from './TextField';
import {useProfileForm} from './useProfileForm';

export function ProfileEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProfileEditor'>) {
  const {t} = useTranslation();
  const {hasLargeText} = useColumnLayout();
  const store = useAppStoreApi();
  const profiles = useAppStore(state => state.profiles);
  // Read once, so that the form does not change while the screen leaves after a save or deletion.
  const [profile] = useState(
    profiles.find(({id}) => id === route.params?.profileId),
  );
  const [siblings] = useState(profiles.filter(other => other !== profile));
  const form = useProfileForm(profile, siblings);
  const [confirmation, setConfirmation] = useState<'delete' | 'discard' | null>(
    null,
  );
  const hasSavedRef = useRef(false);

  function askConfirmation(kind: 'delete' | 'discard') {
    Keyboard.dismiss();
    setConfirmation(kind);
  }

  useBackInterceptor(form.isDirty || confirmation !== null, () =>
    confirmation ? setConfirmation(null) : askConfirmation('discard'),
  );

  function addProfile(details: ProfileDetails) {
    const {createProfile, settings, updateSettings} = store.getState();
    createProfile(details);
    if (settings.hasOfferedInputSetup) {
      navigation.pop();
      return;
    }
    updateSettings({hasOfferedInputSetup: true});
    navigation.replace('InputDevice', {isFirstSetup: true});
  }

  function saveProfile() {
    const details = form.validateFields();
    if (!details || hasSavedRef.current) {
      return;
    }
    hasSavedRef.current = true;
    if (profile) {
      store.getState().updateProfile(profile.id, details);
      navigation.pop();
    } else {
      addProfile(details);
    }
  }

  function deleteProfile({id}: Profile) {
    const wasActive = store.getState().activeProfileId === id;
    store.getState().deleteProfile(id);
    if (wasActive) {
      navigation.reset({
        index: 2,
        routes: [
          {name: 'ProfilePicker'},
          {name: 'ParentsHome'},
          {name: 'Profiles'},
        ],
      });
    } else {
      navigation.pop();
    }
  }

  const sheet = confirmation && (
    <ConfirmationSheet
      title={t(`profiles.${confirmation}Title`, {name: profile?.name})}
      warning={t(`profiles.${confirmation}Warning`)}
      confirmLabel={t(`profiles.${confirmation}Confirm`)}
      onConfirm={() =>
        confirmation === 'delete' && profile
          ? deleteProfile(profile)
          : navigation.pop()
      }
      onCancel={() => setConfirmation(null)}
    />
  );

  // The fields and the save button are at the top, above the soft keyboard of a phone in landscape.
  return (
    <ParentScreen
      title={t(profile ? 'profiles.editTitle' : 'profiles.newTitle')}
      headerTrailing={
        <TextButton
          tone="secondary"
          icon="check"
          label={t('profiles.save')}
          onPress={saveProfile}
        />
      }
      sheet={sheet}>
      <View style={[styles.fields, !hasLargeText && styles.row]}>
        <TextField
          label={t('profiles.name')}
          value={form.fields.name}
          error={form.nameMessage}
          onChangeText={name => form.updateFields({name})}
          autoCapitalize="words"
          style={!hasLargeText && styles.name}
        />
        <TextField
          label={t('profiles.birthYear')}
          value={form.fields.birthYear}
          error={form.birthYearMessage}
          onChangeText={birthYear => form.updateFields({birthYear})}
          inputMode="numeric"
          style={!hasLargeText && styles.birthYear}
        />
      </View>
      <AvatarPicker
        selected={form.fields.avatarCharacter}
        siblings={siblings}
        onSelect={avatarCharacter => form.updateFields({avatarCharacter})}
      />
      {profile && (
        <TextButton
          tone="destructive"
          icon="trash"
          label={t('profiles.delete')}
          onPress={() => askConfirmation('delete')}
          style={styles.delete}
        />
      )}
      <TabletIllustration characterKey={form.fields.avatarCharacter} />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.lg},
  row: {flexDirection: 'row'},
  name: {flex: 3},
  birthYear: {flex: 2},
  delete: {alignSelf: 'flex-start'},
});
