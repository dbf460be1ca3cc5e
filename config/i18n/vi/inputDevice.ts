import type {inputDevice as english} from '../en/inputDevice';

export const inputDevice: typeof english = {
  title: 'Thiết bị chơi đàn',
  welcome:
    'Chào ba mẹ! Bé sẽ chơi bằng đàn nào? Ba mẹ có thể đổi bất cứ lúc nào.',
  later: 'Để sau',
};
