import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Character} from '../../components/art/Character';
import {Scenery} from '../../components/art/Scenery';
import {HeaderButton} from '../../components/buttons/HeaderButton';
import {Header, HEADER_HEIGHT} from '../../components/Header';
import {useLayout} from '../../components/layout/LayoutContext';
import {Loop} from '../../components/motion/Motion';
import {Wordmark} from '../../components/Wordmark';
import {PINK, SPACING} from '../../config/theme';
import {MAX_PROFILE_COUNT} from '../../domain/profile';
import {useAppStore} from '../../store/AppStoreContext';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import type {ScreenProps} from '../navigation/routes';
import {AddProfileTile} from './AddProfileTile';
import {ProfileTile} from './ProfileTile';

const TILE_ASPECT_RATIO = 174 / 246;
const MAX_TILE_WIDTH = 250;

function useTileSize() {
  const {contentWidth, contentHeight, isPortrait, scale} = useLayout();
  const gap = SPACING.lg * scale;
  const columnCount = isPortrait ? 2 : MAX_PROFILE_COUNT;
  const rowHeight =
    (contentHeight - HEADER_HEIGHT * scale) /
      (MAX_PROFILE_COUNT / columnCount) -
    2 * gap;
  const columnWidth = Math.floor(
    (contentWidth - gap * (columnCount - 1)) / columnCount,
  );
  const width = Math.min(
    columnWidth,
    rowHeight * TILE_ASPECT_RATIO,
    MAX_TILE_WIDTH * scale,
  );
  return {width, height: width / TILE_ASPECT_RATIO, gap};
}

export function ProfilePickerScreen({
  navigation,
}: ScreenProps<'ProfilePicker'>) {
  const {t} = useTranslation();
  const {insets} = useLayout();
  const {gap, ...tileSize} = useTileSize();
  const profiles = useAppStore(state => state.profiles);
  const selectProfile = useAppStore(state => state.selectProfile);
  const isFirstRun = profiles.length === 0;
  const speakPrompt = useSpokenPrompt([
    isFirstRun ? 'firstRun' : 'pickProfile',
  ]);

  function openMap(profileId: string) {
    selectProfile(profileId);
    navigation.navigate('LandMap');
  }

  return (
    <View style={styles.screen}>
      <Scenery characterKey="do" />
      <Header
        color={PINK.strong}
        title={t(isFirstRun ? 'picker.welcome' : 'picker.title')}
        isTitleCentered
        leading={
          <View style={styles.headerSide}>
            <Wordmark />
          </View>
        }
        trailing={
          <View style={[styles.headerSide, styles.headerEnd]}>
            <HeaderButton
              icon="speaker"
              label={t('common.hearAgain')}
              onPress={speakPrompt}
            />
          </View>
        }
      />
      <View
        style={[
          styles.tiles,
          {
            gap,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          },
        ]}>
        {isFirstRun && (
          <Loop preset="breathe" style={styles.greeter}>
            <Character
              characterKey="do"
              pose="point"
              size={tileSize.width * 1.3}
            />
          </Loop>
        )}
        {profiles.map(profile => (
          <ProfileTile
            key={profile.id}
            {...tileSize}
            profile={profile}
            isSuggested={profiles.length === 1}
            onPress={() => openMap(profile.id)}
          />
        ))}
        {profiles.length < MAX_PROFILE_COUNT && (
          <AddProfileTile
            {...tileSize}
            isSuggested={isFirstRun}
            onPress={() =>
              navigation.navigate('ParentGate', {destination: 'ProfileEditor'})
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  headerSide: {flex: 0.5, flexDirection: 'row'},
  headerEnd: {justifyContent: 'flex-end'},
  tiles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  greeter: {alignSelf: 'flex-end'},
});
