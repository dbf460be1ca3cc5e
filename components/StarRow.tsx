import {StyleSheet, View} from 'react-native';
import {Picture} from './art/Picture';

const STAR_NUMBERS = [1, 2, 3];

/** Three star slots in a shallow arc. Decorative: its holder's label gives the count. */
export function StarRow({
  starCount,
  starSize,
}: {
  starCount: number;
  starSize: number;
}) {
  return (
    <View style={styles.row}>
      {STAR_NUMBERS.map(starNumber => (
        <Picture
          key={starNumber}
          name={
            starNumber <= starCount ? 'props/starSmall' : 'props/starSmallEmpty'
          }
          width={starSize}
          style={starNumber !== 2 && {marginTop: starSize * 0.14}}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
});
