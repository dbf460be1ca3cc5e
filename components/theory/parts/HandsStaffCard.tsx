import type {ComponentProps} from 'react';
import {WIDE_CARD} from './canvas';
import {OpenHand} from './hands';
import {StaffCard} from './StaffCard';

type LitFingers = ComponentProps<typeof OpenHand>['lit'];

interface HandsStaffCardProps extends Omit<
  ComponentProps<typeof StaffCard>,
  'edges' | 'staffEdges'
> {
  readonly rightFingers: LitFingers;
  readonly leftFingers: LitFingers;
}

/** A grand staff with each hand beside its own staff. */
export function HandsStaffCard({
  rightFingers,
  leftFingers,
  ...staffProps
}: HandsStaffCardProps) {
  return (
    <>
      <StaffCard
        edges={WIDE_CARD}
        staffEdges={[250, 14, 550, 222]}
        showsNames={false}
        {...staffProps}
      />
      <OpenHand
        hand="right"
        at={{x: 204, y: 68}}
        size={90}
        lit={rightFingers}
      />
      <OpenHand hand="left" at={{x: 204, y: 170}} size={90} lit={leftFingers} />
    </>
  );
}
