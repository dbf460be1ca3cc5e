import {StyleSheet, View} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import {COLORS, getShadow, PALETTES, RADII} from '../../config/theme';
import {listLandStickers} from '../../content/landStickers';
import type {Land, Sticker} from '../../domain/course';
import {getLandAccess, type AccessContext} from '../../domain/progress/access';
import {isStickerEarned} from '../../domain/progress/stickerAwards';
import {calculateAlbumLayout, COVER_BORDER, PAPER_PADDING} from './albumLayout';
import {InsideCover} from './InsideCover';
import {StickerSlot} from './StickerSlot';

/** In design points: the rings' extent across the fold, and the fold's width. */
const RING_LENGTH = 40;
const FOLD_WIDTH = 4;

interface AlbumPageProps {
  land: Land;
  context: AccessContext;
  newestSticker: Sticker | undefined;
  onPressSticker(sticker: Sticker): void;
  onAskGrownUp(): void;
}

function Rings({insideCoverLength}: {insideCoverLength: number}) {
  const {scale, isPortrait} = useLayout();
  const length = RING_LENGTH * scale;
  const offset =
    insideCoverLength + (COVER_BORDER + FOLD_WIDTH / 2) * scale - length / 2;
  return (
    <View
      style={[
        styles.rings,
        isPortrait
          ? [styles.ringsAcross, {top: offset, height: length}]
          : [styles.ringsDown, {left: offset, width: length}],
      ]}>
      <Picture name={`stickerBook/${isPortrait ? 'ringsAcross' : 'rings'}`} />
    </View>
  );
}

/** The ring binder, open at one land's stickers. */
export function AlbumPage({
  land,
  context,
  newestSticker,
  onPressSticker,
  onAskGrownUp,
}: AlbumPageProps) {
  const layout = useLayout();
  const {scale, isPortrait, contentWidth} = layout;
  const {height, insideCoverLength, slotWidth, slotHeight} =
    calculateAlbumLayout(layout);
  const palette = PALETTES[land.characterKey];
  const isPaidLocked = getLandAccess(land, context) === 'paidLocked';
  const bindingPadding = (PAPER_PADDING - FOLD_WIDTH) * scale;

  return (
    <View
      style={[
        !isPortrait && styles.row,
        {
          width: contentWidth,
          height,
          padding: COVER_BORDER * scale,
          gap: FOLD_WIDTH * scale,
          borderRadius: (RADII.tile + COVER_BORDER) * scale,
          backgroundColor: palette.strong,
          boxShadow: getShadow(palette.dark),
        },
      ]}>
      <InsideCover
        land={land}
        lessons={context.lessons}
        length={insideCoverLength}
        onAskGrownUp={isPaidLocked ? onAskGrownUp : undefined}
      />
      <View
        style={[
          styles.paper,
          {borderRadius: RADII.tile * scale},
          isPortrait
            ? {paddingTop: bindingPadding}
            : {paddingLeft: bindingPadding},
        ]}>
        {listLandStickers(land).map(sticker => (
          <StickerSlot
            key={sticker.id}
            sticker={sticker}
            isEarned={isStickerEarned(sticker, context.lessons)}
            isNewest={sticker === newestSticker}
            width={slotWidth}
            height={slotHeight}
            onPress={onPressSticker}
          />
        ))}
      </View>
      <Rings insideCoverLength={insideCoverLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  paper: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'center',
    backgroundColor: COLORS.white,
    // The edges of the pages beneath.
    borderColor: COLORS.border,
    borderRightWidth: 4,
    borderBottomWidth: 4,
  },
  rings: {position: 'absolute', pointerEvents: 'none'},
  ringsDown: {top: '6%', bottom: '6%'},
  ringsAcross: {left: '6%', right: '6%'},
});
