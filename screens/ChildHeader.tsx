import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from '../components/buttons/HeaderButton';
import {Header} from '../components/Header';
import type {TextVariant} from '../config/theme';

interface ChildHeaderProps {
  color: string;
  title: string;
  titleVariant?: TextVariant;
  isTitleCentered?: boolean;
  onHearAgain(): void;
  /** Shown before the hear-again button. */
  children?: ReactNode;
}

/** The header of a child's screen: back, the title, and hear again. */
export function ChildHeader({
  onHearAgain,
  children,
  ...headerProps
}: ChildHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      leading={
        <HeaderButton
          icon="back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      }
      trailing={
        <>
          {children}
          <HeaderButton
            icon="speaker"
            label={t('common.hearAgain')}
            onPress={onHearAgain}
          />
        </>
      }
    />
  );
}
