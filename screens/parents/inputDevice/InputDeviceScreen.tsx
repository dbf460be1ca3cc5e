import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/buttons/TextButton';
import type {ScreenProps} from '../../navigation/routes';
import {ParentScreen} from '../ParentScreen';

export function InputDeviceScreen({
  navigation,
  route,
}: ScreenProps<'InputDevice'>) {
  const {t} = useTranslation();
  const isFirstSetup = route.params?.isFirstSetup ?? false;
  return (
    <ParentScreen
      title={t('inputDevice.title')}
      headerTrailing={
        isFirstSetup && (
          <TextButton
            tone="secondary"
            label={t('inputDevice.later')}
            onPress={navigation.goBack}
          />
        )
      }>
      {isFirstSetup && <AppText>{t('inputDevice.welcome')}</AppText>}
    </ParentScreen>
  );
}
