import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {calculateLayout, type Layout} from './layout';

export const LayoutContext = createContext<Layout>(
  calculateLayout(667, 375, {top: 0, right: 0, bottom: 0, left: 0}),
);

export function LayoutProvider({children}: {children: ReactNode}) {
  const {width, height} = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const layout = useMemo(
    () => calculateLayout(width, height, safeArea),
    [width, height, safeArea],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return useContext(LayoutContext);
}
