import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {RoundButton} from '../../components/buttons/RoundButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {TEAL} from '../../config/theme';
import {SONGS} from '../../content';
import {getPieceAccess} from '../../content/pieces';
import type {Song} from '../../domain/course';
import {isPassed} from '../../domain/progress/pieceProgress';
import {useAppStore} from '../../store/AppStoreContext';
import {useAccessContext} from '../hooks/useAccessContext';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import {calculateSongGridLayout} from './songGridLayout';
import {SongTile, type SongStatus} from './SongTile';

/** In screen heights: the rows on screen, and one screen above and below. */
const RENDER_WINDOW_SIZE = 3;
const SCROLL_EVENT_INTERVAL_MS = 100;

export function SongGrid({onPressSong}: {onPressSong(songId: number): void}) {
  const {t} = useTranslation();
  const layout = useLayout();
  const {insets} = layout;
  const {columnCount, gap, tileWidth, tileHeight, visibleRowCount} =
    calculateSongGridLayout(layout);
  const context = useAccessContext();
  const progressById = useAppStore(state => state.progress.song);
  const listRef = useRef<FlatList<Song>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [morePressCount, setMorePressCount] = useState(0);
  const rowHeight = tileHeight + gap;

  const openSongs = SONGS.filter(
    ({id}) => getPieceAccess({kind: 'song', id}, context) === 'open',
  );
  const suggestedSong = openSongs.find(({id}) => !isPassed(progressById[id]));

  function getSongStatus(song: Song): SongStatus {
    if (song === suggestedSong) {
      return 'suggested';
    }
    return openSongs.includes(song) ? 'open' : 'paidLocked';
  }

  function showMoreSongs() {
    setMorePressCount(morePressCount + 1);
    listRef.current?.scrollToOffset({
      offset: (visibleRowCount - 1) * rowHeight,
    });
  }

  return (
    <>
      <FlatList
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        ref={listRef}
        testID="songGrid"
        data={SONGS}
        numColumns={columnCount}
        initialNumToRender={visibleRowCount}
        windowSize={RENDER_WINDOW_SIZE}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: gap + index * rowHeight,
        })}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={event => setIsAtTop(event.nativeEvent.contentOffset.y < gap)}
        columnWrapperStyle={{gap, height: rowHeight}}
        contentContainerStyle={{
          paddingTop: gap,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
        }}
        renderItem={({item: song}) => (
          <SongTile
            song={song}
            status={getSongStatus(song)}
            progress={progressById[song.id]}
            width={tileWidth}
            height={tileHeight}
            onPress={onPressSong}
          />
        )}
      />
      {isAtTop && (
        <RoundButton
          style={[styles.more, {bottom: insets.bottom}]}
          icon="down"
          iconColor={TEAL.dark}
          edgeColor={TEAL.strong}
          label={t('songs.more')}
          onPress={showMoreSongs}
        />
      )}
      {/* The button disappears, so a second tap would open the song under it. */}
      {morePressCount > 0 && <DoubleTapGuard key={morePressCount} isOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  more: {position: 'absolute', alignSelf: 'center'},
});
