import type {common as english} from '../en/common';

export const common: typeof english = {
  back: 'Quay lại',
  close: 'Đóng',
  cancel: 'Hủy',
  continue: 'Tiếp tục',
  tryAgain: 'Thử lại',
  hearAgain: 'Nghe lại',
  askGrownUp: 'Con nhờ ba mẹ giúp nhé!',
  okay: 'Vâng ạ',
  starCount_one: '{{count}} sao',
  starCount_other: '{{count}} sao',
  characters: {
    do: 'Gấu Đô',
    re: 'Cáo Rê',
    mi: 'Mèo Mi',
    fa: 'Ếch Fa',
    sol: 'Rùa Sol',
    la: 'Voi La',
    si: 'Cú Si',
  },
  inputs: {midi: 'MIDI', mic: 'Micrô', screen: 'Màn hình'},
};
