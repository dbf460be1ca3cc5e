import {useColumnLayout} from '../useColumnLayout';

export function usePlanLayout() {
  const {scale, isTall, isStacked, hasLargeText} = useColumnLayout();
  const hasTwoColumns = !isStacked && !hasLargeText;
  return {
    scale,
    isTall,
    hasTwoColumns,
    hasOfferRows: hasLargeText || (isTall && hasTwoColumns),
  };
}
