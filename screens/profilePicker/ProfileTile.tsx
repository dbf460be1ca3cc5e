import {StyleSheet, View} from 'react-native';
import {Character} from '../../components/art/Character';
import {Button} from '../../components/buttons/Button';
import {PointingHand} from '../../components/buttons/PointingHand';
import {ChildName} from '../../components/ChildName';
import {useLayout} from '../../components/layout/LayoutContext';
import {Loop} from '../../components/motion/Motion';
import {COLORS, PALETTES, RADII} from '../../config/theme';
import type {Profile} from '../../domain/profile';

interface ProfileTileProps {
  profile: Profile;
  width: number;
  height: number;
  isSuggested: boolean;
  onPress(): void;
}

export function ProfileTile({
  profile,
  width,
  height,
  isSuggested,
  onPress,
}: ProfileTileProps) {
  const {scale} = useLayout();
  const palette = PALETTES[profile.avatarCharacter];
  const padding = 7 * scale;
  const pictureSize = width - 2 * padding;
  return (
    <View>
      <Button
        label={profile.name}
        onPress={onPress}
        edgeColor={palette.base}
        style={{width, height}}
        faceStyle={{paddingTop: padding, paddingHorizontal: padding}}>
        <View
          style={[
            styles.portrait,
            {backgroundColor: palette.light, borderRadius: 13 * scale},
          ]}>
          <View
            style={[
              styles.halo,
              {width: pictureSize * 0.8, height: pictureSize * 0.8},
            ]}
          />
          <Loop preset="breathe">
            <Character
              characterKey={profile.avatarCharacter}
              pose={isSuggested ? 'wave' : 'idle'}
              size={pictureSize * 1.08}
            />
          </Loop>
        </View>
        <View style={[styles.nameArea, {height: 62 * scale}]}>
          <ChildName
            name={profile.name}
            variant="title"
            longNameSize={14}
            align="center"
          />
        </View>
      </Button>
      {isSuggested && (
        <PointingHand style={{bottom: 44 * scale, right: -4 * scale}} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  halo: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
    opacity: 0.55,
  },
  nameArea: {alignSelf: 'stretch', justifyContent: 'center'},
});
