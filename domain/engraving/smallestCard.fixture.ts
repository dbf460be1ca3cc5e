import type {Piece} from '../music/piece';
import type {Size} from './fitScore';

/** Returns the inside of the staff card on a 667x375 phone, for tests and the contact sheet. */
export function getSmallestStaffCard(piece: Piece): Size {
  return {width: 427, height: piece.hands === 'both' ? 202 : 164};
}
