import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useLayout} from '../../components/layout/LayoutContext';
import {LANDS} from '../../content';
import type {Land} from '../../domain/course';
import {clamp} from '../../domain/statistics';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface AlbumPagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  renderPage(land: Land): ReactNode;
}

/** One swipeable page a land. Only the current page and its neighbours are mounted. */
export function AlbumPager({
  pageIndex,
  onPageChange,
  renderPage,
}: AlbumPagerProps) {
  const {width, insets} = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  /** The page that the scroll position shows. `pageIndex` differs from it after a tab is pressed. */
  const scrolledIndexRef = useRef<number | null>(null);
  // The neighbours mount in a later render, so that they do not delay the current page.
  const deferredIndex = useDeferredValue<number | null>(pageIndex, null);

  function isMounted(index: number): boolean {
    const isNeighbor =
      deferredIndex !== null && Math.abs(index - deferredIndex) <= 1;
    return index === pageIndex || isNeighbor;
  }

  function scrollToPage() {
    scrolledIndexRef.current = pageIndex;
    scrollViewRef.current?.scrollTo({x: pageIndex * width, animated: false});
  }

  const followPageIndex = useEffectEvent(scrollToPage);
  useEffect(() => {
    if (scrolledIndexRef.current !== pageIndex) {
      followPageIndex();
    }
  }, [pageIndex]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    scrolledIndexRef.current = clamp(nearestIndex, 0, LANDS.length - 1);
    onPageChange(scrolledIndexRef.current);
  }

  return (
    <ScrollView
      // After a rotation, the old offset would be read as another page.
      key={width}
      ref={scrollViewRef}
      testID="albumPager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onContentSizeChange={scrollToPage}>
      {LANDS.map((land, index) => (
        <View
          key={land.id}
          aria-hidden={index !== pageIndex}
          style={{width, paddingLeft: insets.left}}>
          {isMounted(index) && renderPage(land)}
        </View>
      ))}
    </ScrollView>
  );
}
