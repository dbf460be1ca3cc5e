import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {ButtonBaseProps} from '../../../components/buttons/Button';
import {SPACING, TEAL, TOUCH_TARGETS} from '../../../config/theme';
import {useAppStore} from '../../../store/AppStoreContext';
import type {AppNavigation} from '../../navigation/routes';

interface TextLinkProps extends Omit<ButtonBaseProps, 'style'> {
  role?: 'button' | 'link';
}

function TextLink({
  label,
  onPress,
  isDisabled,
  role = 'button',
}: TextLinkProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.link,
        (pressed || isDisabled) && styles.dimmed,
      ]}>
      <AppText variant="caption" color={TEAL.dark} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** `showsManagement` is false where the panel above has its own button for it. */
export function PlanLinks({showsManagement}: {showsManagement: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const isBusy = useAppStore(state => state.isBillingBusy);
  const restorePurchases = useAppStore(state => state.restorePurchases);
  const manageSubscription = useAppStore(state => state.manageSubscription);
  const subscriptionType = useAppStore(
    state => state.entitlement.latestSubscription,
  );
  return (
    <View style={styles.links}>
      {showsManagement && subscriptionType && (
        <TextLink
          label={t('plan.manage')}
          onPress={() => manageSubscription(subscriptionType)}
        />
      )}
      <TextLink
        label={t('plan.restore')}
        isDisabled={isBusy}
        onPress={restorePurchases}
      />
      {(['terms', 'privacy'] as const).map(section => (
        <TextLink
          key={section}
          role="link"
          label={t(`privacy.sections.${section}`)}
          onPress={() => navigation.navigate('Privacy', {section})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.sm,
    marginTop: 'auto',
  },
  link: {minHeight: TOUCH_TARGETS.parent, justifyContent: 'center'},
  label: {textDecorationLine: 'underline'},
  dimmed: {opacity: 0.45},
});
