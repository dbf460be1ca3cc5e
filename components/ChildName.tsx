import type {ComponentProps} from 'react';
import {TEXT_VARIANTS} from '../config/theme';
import {AppText} from './AppText';
import {useLayout} from './layout/LayoutContext';

const MAX_SHORT_NAME_LENGTH = 9;

interface ChildNameProps extends Omit<
  ComponentProps<typeof AppText>,
  'children' | 'size' | 'numberOfLines'
> {
  name: string;
  /** The font size of a long name, in design points. */
  longNameSize?: number;
}

/** A long name shrinks and wraps, and is never ellipsised: Vietnamese siblings' names differ only at the end. */
export function ChildName({
  name,
  longNameSize = TEXT_VARIANTS.body.fontSize,
  ...textProps
}: ChildNameProps) {
  const {scale} = useLayout();
  const isLong = name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <AppText {...textProps} size={isLong ? longNameSize * scale : undefined}>
      {name}
    </AppText>
  );
}
