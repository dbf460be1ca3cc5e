import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/art/Icon';
import {Avatar} from '../../components/Avatar';
import {ActionCard} from '../../components/buttons/ActionCard';
import {Button} from '../../components/buttons/Button';
import {PointingHand} from '../../components/buttons/PointingHand';
import {RoundButton} from '../../components/buttons/RoundButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES, SPACING} from '../../config/theme';
import type {Profile} from '../../domain/profile';
import type {AppNavigation} from '../navigation/routes';
import {GoalRing} from './GoalRing';

interface MapTopBarProps {
  profile: Profile;
  /** Set when no lesson is left to play. */
  suggestsSongs: boolean;
}

export function MapTopBar({profile, suggestsSongs}: MapTopBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {insets, contentWidth, scale, isNarrow} = useLayout();
  return (
    <View
      style={[
        styles.bar,
        {
          top: insets.top + SPACING.sm * scale,
          left: insets.left,
          width: contentWidth,
          gap: SPACING.sm * scale,
        },
      ]}>
      <RoundButton
        size={58}
        label={t('map.switchChild', {name: profile.name})}
        icon={
          <Avatar characterKey={profile.avatarCharacter} size={50 * scale} />
        }
        edgeColor={PALETTES[profile.avatarCharacter].edge}
        onPress={() => navigation.popTo('ProfilePicker')}
      />
      <GoalRing goalMinutes={profile.dailyGoalMinutes} />
      <View style={styles.spacer} />
      <View>
        <ActionCard
          icon="songs"
          palette={PALETTES.sol}
          label={t('map.songs')}
          isCompact={isNarrow}
          onPress={() => navigation.navigate('Songs')}
        />
        {suggestsSongs && <PointingHand style={styles.songsHand} />}
      </View>
      <ActionCard
        icon="games"
        palette={PALETTES.re}
        label={t('map.games')}
        isCompact={isNarrow}
        onPress={() => navigation.navigate('Games')}
      />
      <ActionCard
        icon="stickers"
        palette={PALETTES.si}
        label={t('map.stickers')}
        isCompact={isNarrow}
        onPress={() => navigation.navigate('StickerBook')}
      />
      <Button
        label={t('map.parents')}
        onPress={() =>
          navigation.navigate('ParentGate', {destination: 'ParentsHome'})
        }
        faceStyle={[styles.parents, {height: 58 * scale}]}>
        <Icon name="parents" size={26 * scale} color={COLORS.textSecondary} />
        <AppText size={13 * scale}>{t('map.parents')}</AppText>
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', flexDirection: 'row', pointerEvents: 'box-none'},
  spacer: {flex: 1, pointerEvents: 'none'},
  songsHand: {right: '10%', top: '70%'},
  parents: {paddingHorizontal: SPACING.sm},
});
