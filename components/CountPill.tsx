import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Pill} from './Pill';

interface CountPillProps {
  /** The accessibility label, in the user's language. */
  label: string;
  icon: ReactElement;
  count: number;
  total: number;
  color?: string;
}

/** Shows how much of a collection the child has, as "3/8". */
export function CountPill({label, icon, count, total, color}: CountPillProps) {
  return (
    <Pill accessible aria-label={label} color={color}>
      {icon}
      <AppText variant="number">{`${count}/${total}`}</AppText>
    </Pill>
  );
}
