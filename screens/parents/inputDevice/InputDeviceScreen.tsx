import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../../components/buttons/TextButton';
import type {InputKind} from '../../../domain/input';
import {useAppStore} from '../../../store/AppStoreContext';
import {useInputStatus} from '../../input/useInputStatus';
import type {ScreenProps} from '../../navigation/routes';
import {Notice} from '../Notice';
import {ParentScreen} from '../ParentScreen';
import {InputChoices} from './InputChoices';
import {InputQuestion} from './InputQuestion';
import {MicrophonePanel} from './MicrophonePanel';
import {MidiPanel} from './MidiPanel';
import {ScreenPanel} from './ScreenPanel';
import {useMicrophonePermission} from './useMicrophonePermission';

export function InputDeviceScreen({
  navigation,
  route,
}: ScreenProps<'InputDevice'>) {
  const {t} = useTranslation();
  const isFirstSetup = route.params?.isFirstSetup ?? false;
  const profiles = useAppStore(state => state.profiles);
  const activeProfileId = useAppStore(state => state.activeProfileId);
  const setInputPreference = useAppStore(state => state.setInputPreference);
  const isPianoConnected = useInputStatus('midi') === 'ready';
  const permission = useMicrophonePermission();
  const [profileId, setProfileId] = useState(activeProfileId);
  const [isAwaitingChoice, setIsAwaitingChoice] = useState(isFirstSetup);
  const profile = profiles.find(({id}) => id === profileId) ?? profiles[0];
  const preferredKind = profile?.inputPreference ?? 'screen';
  const selectedKind = isAwaitingChoice ? null : preferredKind;

  function selectKind(kind: InputKind) {
    setIsAwaitingChoice(false);
    // Stored even if the permission is refused, so that Play explains why it uses the screen.
    if (profile) {
      setInputPreference(profile.id, kind);
    }
    if (kind === 'mic') {
      permission.requestAccess();
    }
  }

  return (
    <ParentScreen
      title={t('inputDevice.title')}
      headerTrailing={
        isFirstSetup && (
          <TextButton
            tone="secondary"
            label={t(
              isAwaitingChoice ? 'inputDevice.later' : 'inputDevice.done',
            )}
            onPress={navigation.goBack}
          />
        )
      }>
      {profile && (
        <InputQuestion
          profiles={profiles}
          profile={profile}
          isWelcome={isAwaitingChoice}
          onSelectProfile={setProfileId}
        />
      )}
      <InputChoices selectedKind={selectedKind} onSelect={selectKind}>
        {isPianoConnected && selectedKind !== 'midi' && (
          <Notice
            tone="info"
            icon="midi"
            text={t('inputDevice.pianoTakesPriority')}
          />
        )}
        {selectedKind === 'midi' && <MidiPanel />}
        {selectedKind === 'mic' && <MicrophonePanel permission={permission} />}
        {selectedKind === 'screen' && <ScreenPanel />}
      </InputChoices>
    </ParentScreen>
  );
}
