import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/buttons/TextButton';
import type {AppNavigation} from '../navigation/routes';
import {Notice} from './Notice';

/** Replaces the content of a per-child screen after the last profile is deleted. */
export function NoChildrenNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Notice tone="info" icon="parents" text={t('parentsHome.noChildren')}>
      <TextButton
        icon="plus"
        label={t('profiles.add')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Notice>
  );
}
