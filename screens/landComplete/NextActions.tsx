import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {RoundButton} from '../../components/buttons/RoundButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {PALETTES, SPACING, TEAL} from '../../config/theme';
import type {Land} from '../../domain/course';
import type {AppNavigation} from '../navigation/routes';

interface NextActionsProps {
  /** The next land, if it is open. */
  nextLand: Land | undefined;
  navigation: Pick<AppNavigation, 'navigate' | 'popTo'>;
}

/** Every action returns to the map first, so that back from the next screen leads there. */
export function NextActions({nextLand, navigation}: NextActionsProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();

  function openLand(landId: number) {
    navigation.popTo('LandMap');
    navigation.navigate('StageList', {landId});
  }

  function openActivity(routeName: 'Songs' | 'Games') {
    navigation.popTo('LandMap');
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.row, {gap: SPACING.xl * scale}]}>
      <RoundButton
        icon="map"
        iconColor={TEAL.strong}
        label={t('landComplete.map')}
        onPress={() => navigation.popTo('LandMap')}
      />
      {nextLand ? (
        <PrimaryButton
          icon="next"
          label={t('map.playLand', {title: t(nextLand.titleKey)})}
          onPress={() => openLand(nextLand.id)}
        />
      ) : (
        <>
          <RoundButton
            icon="games"
            iconColor={PALETTES.re.strong}
            label={t('map.games')}
            onPress={() => openActivity('Games')}
          />
          <PrimaryButton
            icon="songs"
            label={t('map.songs')}
            onPress={() => openActivity('Songs')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
