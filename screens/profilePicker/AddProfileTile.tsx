import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {PointingHand} from '../../components/buttons/PointingHand';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, SPACING, TEAL} from '../../config/theme';

interface AddProfileTileProps {
  width: number;
  height: number;
  isSuggested: boolean;
  onPress(): void;
}

export function AddProfileTile({
  width,
  height,
  isSuggested,
  onPress,
}: AddProfileTileProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  return (
    <View>
      <Button
        label={t('picker.addChild')}
        onPress={onPress}
        faceColor={COLORS.background}
        style={{width, height}}
        faceStyle={styles.face}>
        <View style={styles.plusArea}>
          <IconWell
            icon="plus"
            size={84}
            color={TEAL.dark}
            backgroundColor={COLORS.white}
            style={styles.plus}
          />
        </View>
        <View style={[styles.label, {height: 62 * scale}]}>
          <Icon name="parents" size={26 * scale} color={COLORS.textSecondary} />
          <AppText variant="heading" color={COLORS.textSecondary}>
            {t('picker.add')}
          </AppText>
        </View>
      </Button>
      {isSuggested && (
        <PointingHand style={{bottom: height * 0.34, right: width * 0.1}} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {borderWidth: 2, borderStyle: 'dashed', borderColor: COLORS.muted},
  plusArea: {flex: 1, justifyContent: 'center'},
  plus: {borderWidth: 2, borderBottomWidth: 6, borderColor: TEAL.base},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
