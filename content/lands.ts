import type {Land} from '../domain/course';

export const LANDS: readonly Land[] = [
  {
    id: 1,
    titleKey: 'titles.land1',
    title: {en: 'Berry Meadow', vi: 'Đồng Cỏ Dâu'},
    characterKey: 'do',
    isFree: true,
  },
  {
    id: 2,
    titleKey: 'titles.land2',
    title: {en: 'Maple Woods', vi: 'Rừng Lá Phong'},
    characterKey: 're',
    isFree: false,
  },
  {
    id: 3,
    titleKey: 'titles.land3',
    title: {en: 'Lantern Town', vi: 'Phố Đèn Lồng'},
    characterKey: 'mi',
    isFree: false,
  },
  {
    id: 4,
    titleKey: 'titles.land4',
    title: {en: 'Lotus Pond', vi: 'Ao Sen'},
    characterKey: 'fa',
    isFree: false,
  },
  {
    id: 5,
    titleKey: 'titles.land5',
    title: {en: 'Emerald Bay', vi: 'Vịnh Ngọc Bích'},
    characterKey: 'sol',
    isFree: false,
  },
  {
    id: 6,
    titleKey: 'titles.land6',
    title: {en: 'Cloud Mountains', vi: 'Núi Mây'},
    characterKey: 'la',
    isFree: false,
  },
  {
    id: 7,
    titleKey: 'titles.land7',
    title: {en: 'Starlight Sky', vi: 'Bầu Trời Sao'},
    characterKey: 'si',
    isFree: false,
  },
];
