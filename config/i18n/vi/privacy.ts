import type {privacy as english} from '../en/privacy';

export const privacy: typeof english = {
  title: 'Riêng tư, bản quyền',
  sections: {
    privacy: 'Quyền riêng tư',
    terms: 'Điều khoản',
    credits: 'Bản quyền',
  },
  openOnline: 'Đọc trên web',
  openFailed: 'Không mở được trang. Địa chỉ trang là {{url}}',
};
