import {useMemo, type ReactNode} from 'react';
import {LayoutContext, useLayout} from './LayoutContext';

/** Multiplies its children's scale by `factor` on an upright tablet, where they have more room than the width alone suggests. */
export function EnlargedInPortrait({
  factor,
  children,
}: {
  factor: number;
  children: ReactNode;
}) {
  const layout = useLayout();
  const enlargedLayout = useMemo(
    () =>
      layout.isPortrait ? {...layout, scale: layout.scale * factor} : layout,
    [factor, layout],
  );
  return <LayoutContext value={enlargedLayout}>{children}</LayoutContext>;
}
