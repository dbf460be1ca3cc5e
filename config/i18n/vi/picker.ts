import type {picker as english} from '../en/picker';

export const picker: typeof english = {
  title: 'Ai chơi đàn nào?',
  welcome: 'Chào mừng con!',
  add: 'Thêm',
  addChild: 'Thêm bé',
};
