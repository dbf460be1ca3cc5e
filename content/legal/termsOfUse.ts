import {TRIAL_DAY_COUNT} from '../../domain/entitlement/entitlement';
import {OFFLINE_GRACE_DAY_COUNT} from '../../domain/entitlement/entitlementCache';
import type {LegalDocument} from './legalDocument';

export const TERMS_OF_USE: LegalDocument = {
  summary: {
    en: 'The first land is free. The Learning Plan is bought and cancelled through your app store.',
    vi: 'Vùng đất đầu tiên miễn phí. Ba mẹ mua và hủy Gói học qua cửa hàng ứng dụng.',
  },
  clauses: [
    {
      heading: {en: 'Using Solfari', vi: 'Sử dụng Solfari'},
      paragraphs: [
        {
          en: 'These terms are between you, the parent or guardian, and the publisher named on Solfari’s page in your app store. The store’s own terms also apply. You may use the app for your family’s own learning. You may not sell or redistribute it or its lessons and pictures. The works listed in Credits keep their own licences.',
          vi: 'Điều khoản này là thỏa thuận giữa ba mẹ hoặc người giám hộ và nhà phát hành có tên trên trang Solfari trong cửa hàng ứng dụng. Điều khoản của cửa hàng cũng được áp dụng. Ba mẹ được dùng ứng dụng cho việc học của gia đình, nhưng không được bán hay phân phối lại ứng dụng, bài học và hình ảnh. Các tác phẩm trong mục Bản quyền vẫn theo giấy phép riêng.',
        },
      ],
    },
    {
      heading: {en: 'The Learning Plan', vi: 'Gói học'},
      paragraphs: [
        {
          en: 'The plan unlocks the other lands, songs and stickers for every profile on the device. Lands still open in order: each one after the child finishes the one before. The price is shown before you buy, and is charged to your store account.',
          vi: 'Gói học mở các vùng đất, bài hát và hình dán còn lại cho mọi hồ sơ trên máy. Các vùng đất vẫn mở lần lượt: bé học xong vùng trước thì vùng sau mới mở. Giá được hiển thị trước khi mua và được tính vào tài khoản cửa hàng của ba mẹ.',
        },
      ],
    },
    {
      heading: {
        en: 'Subscriptions and the free trial',
        vi: 'Gói đăng ký và dùng thử miễn phí',
      },
      paragraphs: [
        {
          en: 'Monthly and yearly plans renew automatically. To avoid the next charge, cancel in your store account’s subscriptions at least 24 hours before it is due. The plan then stays open until the paid period ends. Uninstalling the app does not cancel it.',
          vi: 'Gói tháng và gói năm tự động gia hạn. Để không bị tính tiền kỳ tiếp theo, ba mẹ hủy ở mục Gói đăng ký của tài khoản cửa hàng ít nhất 24 giờ trước kỳ đó. Gói vẫn dùng được đến hết thời gian đã trả tiền. Gỡ ứng dụng không hủy gói.',
        },
        {
          en: `Each store account can have one free trial of ${TRIAL_DAY_COUNT} days. It becomes a paid subscription unless you cancel at least 24 hours before it ends.`,
          vi: `Mỗi tài khoản cửa hàng được dùng thử miễn phí ${TRIAL_DAY_COUNT} ngày một lần. Sau đó gói chuyển sang trả phí, trừ khi ba mẹ hủy ít nhất 24 giờ trước khi hết hạn dùng thử.`,
        },
      ],
    },
    {
      heading: {en: 'Lifetime', vi: 'Gói trọn đời'},
      paragraphs: [
        {
          en: 'Lifetime is one payment and never renews. Buying it does not cancel a running subscription: please cancel that yourself.',
          vi: 'Gói trọn đời chỉ trả một lần và không gia hạn. Mua gói này không tự hủy gói đăng ký đang dùng: ba mẹ cần tự hủy gói đó.',
        },
      ],
    },
    {
      heading: {
        en: 'Other devices and offline use',
        vi: 'Dùng trên máy khác và khi không có mạng',
      },
      paragraphs: [
        {
          en: 'Restore purchases opens the plan on another device that is signed in to the same store account. Profiles and progress stay on each device, and are lost if the app is uninstalled.',
          vi: 'Mục Khôi phục gói giúp mở gói trên máy khác đăng nhập cùng tài khoản cửa hàng. Hồ sơ và tiến độ học lưu riêng trên từng máy, và sẽ mất nếu gỡ ứng dụng.',
        },
        {
          en: `A subscription works offline for ${OFFLINE_GRACE_DAY_COUNT} days after the store last confirmed it. Lifetime has no such limit.`,
          vi: `Khi không có mạng, gói đăng ký dùng được ${OFFLINE_GRACE_DAY_COUNT} ngày kể từ lần cửa hàng xác nhận gần nhất. Gói trọn đời không có giới hạn này.`,
        },
      ],
    },
    {
      heading: {
        en: 'Refunds and the end of a plan',
        vi: 'Hoàn tiền và khi gói kết thúc',
      },
      paragraphs: [
        {
          en: 'Ask your app store for a refund; its rules apply. When a plan ends or is refunded, paid content locks again. Progress and stickers are kept.',
          vi: 'Ba mẹ yêu cầu hoàn tiền tại cửa hàng ứng dụng, theo quy định của cửa hàng. Khi gói kết thúc hoặc được hoàn tiền, nội dung trả phí sẽ khóa lại. Tiến độ và hình dán của bé vẫn được giữ.',
        },
      ],
    },
    {
      heading: {
        en: 'Limits and your rights',
        vi: 'Giới hạn và quyền của ba mẹ',
      },
      paragraphs: [
        {
          en: 'The app is provided as it is. How well the microphone hears notes depends on the piano, the room and the device, so try it with the free lessons before you buy. Nothing here limits your rights under the consumer law where you live. If these terms change, the new text comes with an update of the app.',
          vi: 'Ứng dụng được cung cấp theo hiện trạng. Micrô nghe nốt chính xác đến đâu còn tùy cây đàn, căn phòng và thiết bị, nên ba mẹ hãy thử với các bài miễn phí trước khi mua. Điều khoản này không hạn chế quyền của ba mẹ theo luật bảo vệ người tiêu dùng nơi mình sống. Khi điều khoản thay đổi, nội dung mới sẽ đi kèm bản cập nhật ứng dụng.',
        },
      ],
    },
  ],
};
