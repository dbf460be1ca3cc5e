import type {plan as english} from '../en/plan';

export const plan: typeof english = {
  title: 'Gói học',
  status: {
    free: 'Bản miễn phí',
    active: 'Đang dùng gói',
    unverified: 'Chưa xác nhận',
    lapsed: 'Gói đã hết hạn',
  },
  headline: 'Thêm {{lessonCount}} bài học đàn',
  benefits: {
    lands: 'Thêm {{total}} vùng\u00a0đất',
    songs: 'Thêm {{total}} bài\u00a0hát',
    stickers: 'Đủ {{total}} hình\u00a0dán',
  },
  freeContent:
    'Luôn miễn phí: vùng đất 1 ({{lessonCount}} bài), {{songCount}}\u00a0bài hát, {{gameCount}}\u00a0trò chơi, {{stickerCount}}\u00a0hình dán.',
  landOrder:
    'Bé học xong một vùng đất thì vùng tiếp theo sẽ mở. Mọi bài hát đã mở sẵn.',
  landOrderAdvice:
    'Vùng đất 2 chỉ mở sau vùng đất 1, nên ba mẹ hãy đăng ký khi bé sắp học xong.',
  offers: 'Các gói học',
  products: {
    monthly: {
      name: 'Gói tháng',
      period: 'mỗi tháng',
      buy: 'Đăng ký {{price}} mỗi tháng',
      active: 'Gói tháng đang hoạt động',
    },
    yearly: {
      name: 'Gói năm',
      period: 'mỗi năm',
      buy: 'Đăng ký {{price}} mỗi năm',
      active: 'Gói năm đang hoạt động',
    },
    lifetime: {
      name: 'Trọn đời',
      period: 'trả một lần',
      buy: 'Mua với giá {{price}}',
      active: 'Đã có gói trọn đời',
    },
  },
  trial: '{{days}} ngày miễn phí',
  startTrial: 'Dùng thử, sau đó {{price}}',
  terms: {
    trial: 'Miễn phí {{days}} ngày, sau đó {{price}}.',
    noTrial: 'Ba mẹ trả {{price}}.',
    renewal:
      'Gói tự gia hạn, trừ khi ba mẹ hủy ở mục Gói đăng ký của cửa hàng ít nhất 24 giờ trước kỳ thanh toán.',
    replacement: 'Gói này thay cho gói đang dùng.',
    lifetime:
      'Trả {{price}} một lần cho tất cả các bé trong nhà. Gói không tự gia hạn.',
  },
  lifetimeWarning:
    'Gói trọn đời không tự dừng gói đang dùng. Ba mẹ cần hủy gói cũ.',
  noOffers: 'Cửa hàng không có gói nào khác cho tài khoản này.',
  restore: 'Khôi phục gói',
  manage: 'Quản lý gói đăng ký',
  change: 'Đổi gói',
  query: {
    loading: {
      title: 'Đang tải bảng giá',
      text: 'Giá do cửa hàng cung cấp, theo tiền tệ của ba mẹ.',
    },
    timeout: {
      title: 'Cửa hàng phản hồi quá lâu',
      text: 'Ba mẹ kiểm tra kết nối mạng rồi thử lại nhé.',
    },
    offline: {
      title: 'Không có kết nối mạng',
      text: 'Cần có mạng để xem giá. Bé vẫn học được khi không có mạng.',
    },
    refused: {
      title: 'Không mở được cửa hàng',
      text: 'Ba mẹ kiểm tra xem thiết bị đã đăng nhập cửa hàng và cho phép mua hàng chưa.',
    },
  },
  waiting: 'Đang chờ cửa hàng xác nhận…',
  outcomes: {
    purchased: 'Cảm ơn ba mẹ! Gói học đã mở.',
    restored: 'Đã khôi phục gói. Tiến độ học lưu riêng trên từng thiết bị.',
    pending:
      'Đang chờ duyệt hoặc thanh toán. Gói sẽ tự mở khi cửa hàng xác nhận.',
    nothingToRestore:
      'Không có gói để khôi phục. Ba mẹ hãy đăng nhập đúng tài khoản đã mua.',
    cancelled: 'Đã hủy. Ba mẹ không bị trừ tiền.',
    offline: 'Không kết nối được với cửa hàng. Ba mẹ bật mạng rồi thử lại nhé.',
    refused:
      'Cửa hàng từ chối. Ba mẹ kiểm tra cách thanh toán và giới hạn mua hàng nhé.',
  },
  active: {
    lifetime: 'Đủ mọi vùng đất, bài hát và hình dán, không cần gia hạn.',
    renews: 'Gói tự gia hạn nếu ba mẹ không hủy.',
    renewsOn: 'Ngày {{date}} gói sẽ tự gia hạn, hoặc kết thúc nếu đã hủy.',
    cancelSubscription:
      'Nếu gói đăng ký cũ vẫn còn, ba mẹ hãy hủy để không trả tiền hai lần.',
    offline_one:
      'Chưa kết nối được với cửa hàng. Ba mẹ bật mạng trong {{count}} ngày tới để giữ gói.',
    offline_other:
      'Chưa kết nối được với cửa hàng. Ba mẹ bật mạng trong {{count}} ngày tới để giữ gói.',
  },
  locked: {
    lapsed: 'Gói đã hết hạn. Tiến độ và hình dán của bé vẫn được giữ.',
    unverified:
      'Đã {{days}} ngày cửa hàng chưa xác nhận gói. Ba mẹ bật mạng để mở lại nhé.',
  },
};
