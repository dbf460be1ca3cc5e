import type {music as english} from '../en/music';

export const music: typeof english = {
  noteNames: {
    do: 'Đô',
    re: 'Rê',
    mi: 'Mi',
    fa: 'Fa',
    sol: 'Sol',
    la: 'La',
    si: 'Si',
  },
  hands: {right: 'Tay phải', left: 'Tay trái', both: 'Hai tay'},
  staff: 'Khuông nhạc',
  keyLabels: {sharp: '{{name}} thăng', flat: '{{name}} giáng'},
};
