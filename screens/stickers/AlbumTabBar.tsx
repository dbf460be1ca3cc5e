import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {CharacterHead} from '../../components/art/CharacterHead';
import {RoundButton} from '../../components/buttons/RoundButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, PALETTES, RADII, TOUCH_TARGETS} from '../../config/theme';
import {LANDS} from '../../content';
import type {CharacterKey} from '../../domain/characters';
import {TAB_BAR_HEIGHT} from './albumLayout';

/** In design points. The selected tab is also taller, so colour is not its only cue. */
const TAB_SIZES = {
  selected: {width: 76, height: 62, headSize: 50},
  unselected: {width: 60, height: 48, headSize: 38},
};

interface AlbumTabProps {
  characterKey: CharacterKey;
  isSelected: boolean;
  onPress(): void;
}

function AlbumTab({characterKey, isSelected, onPress}: AlbumTabProps) {
  const {t} = useTranslation();
  const {scale} = useLayout();
  const palette = PALETTES[characterKey];
  const {width, height, headSize} =
    TAB_SIZES[isSelected ? 'selected' : 'unselected'];
  return (
    <Pressable
      role="tab"
      aria-label={t(`common.characters.${characterKey}`)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({pressed}) => [styles.tabTarget, pressed && styles.pressed]}>
      <View
        style={[
          styles.tab,
          {
            width: width * scale,
            height: height * scale,
            borderTopLeftRadius: RADII.card * scale,
            borderTopRightRadius: RADII.card * scale,
            backgroundColor: isSelected ? palette.strong : palette.base,
          },
        ]}>
        <View style={styles.headDisc}>
          <CharacterHead characterKey={characterKey} size={headSize * scale} />
        </View>
      </View>
    </Pressable>
  );
}

interface AlbumTabBarProps {
  pageIndex: number;
  onSelectPage(pageIndex: number): void;
  onHearAgain(): void;
}

/** The album's index tabs take the header's place, so that a phone has room for two rows of stickers. */
export function AlbumTabBar({
  pageIndex,
  onSelectPage,
  onHearAgain,
}: AlbumTabBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {insets, scale} = useLayout();
  return (
    <View
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT * scale,
          marginTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <RoundButton
        icon="back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View
        role="tablist"
        aria-label={t('map.stickers')}
        style={[styles.tabs, {gap: 3 * scale}]}>
        {LANDS.map(({characterKey}, index) => (
          <AlbumTab
            key={characterKey}
            characterKey={characterKey}
            isSelected={index === pageIndex}
            onPress={() => onSelectPage(index)}
          />
        ))}
      </View>
      <RoundButton
        icon="speaker"
        label={t('common.hearAgain')}
        onPress={onHearAgain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tabs: {alignSelf: 'stretch', flexDirection: 'row'},
  tabTarget: {justifyContent: 'flex-end', minHeight: TOUCH_TARGETS.child},
  pressed: {opacity: 0.7},
  tab: {alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2},
  headDisc: {
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
  },
});
