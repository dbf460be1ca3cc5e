import type {privacy as english} from '../en/privacy';

export const privacy: typeof english = {
  title: 'Riêng tư và ghi công',
  sections: {
    privacy: 'Quyền riêng tư',
    terms: 'Điều khoản',
    credits: 'Ghi công',
  },
  openOnline: 'Đọc trên web',
  openFailed: 'Không mở được trang. Địa chỉ trang là {{url}}',
};
