import type {LegalDocument} from './legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  summary: {
    en: 'Solfari has no account, no ads and no analytics. Everything about your child stays on this device.',
    vi: 'Solfari không có tài khoản, quảng cáo hay công cụ theo dõi. Mọi thông tin về bé chỉ nằm trên thiết bị này.',
  },
  clauses: [
    {
      heading: {
        en: 'What is kept on this device',
        vi: 'Những gì được lưu trên máy',
      },
      paragraphs: [
        {
          en: 'For each child: the name you enter, a character, an optional birth year, lesson and song results, stickers, game scores, practice time, the keys that are often missed, and the daily goal. For the family: reminders, input settings and whether a plan is active. A nickname works as well as a real name.',
          vi: 'Với mỗi bé: tên do ba mẹ nhập, nhân vật, năm sinh (không bắt buộc), kết quả bài học và bài hát, hình dán, điểm trò chơi, thời gian tập, những phím hay bấm nhầm và mục tiêu mỗi ngày. Với cả nhà: lịch nhắc, cài đặt đàn và tình trạng gói học. Ba mẹ có thể dùng tên ở nhà thay cho tên thật.',
        },
        {
          en: 'The app uses this only to run the lessons and to show you the reports. It has no server, so we never receive, share or sell any of it. It is left out of cloud backups and is not synced between devices.',
          vi: 'Ứng dụng chỉ dùng các thông tin này để dạy bé và lập báo cáo cho ba mẹ. Ứng dụng không có máy chủ, nên chúng tôi không nhận, không chia sẻ và không bán thông tin nào. Dữ liệu không được sao lưu lên đám mây và không đồng bộ giữa các máy.',
        },
      ],
    },
    {
      heading: {en: 'The microphone', vi: 'Micrô'},
      paragraphs: [
        {
          en: 'If you allow it, the app listens for piano notes while a lesson, a song, a game or the microphone test is waiting for them, and shows that it is listening. Sound is analysed on the device and discarded at once. It is never stored or sent. The on-screen keys work without the microphone.',
          vi: 'Nếu ba mẹ cho phép, ứng dụng nghe tiếng đàn khi bài học, bài hát, trò chơi hoặc phần thử micrô đang chờ nốt nhạc, và có dấu hiệu báo đang nghe. Âm thanh được phân tích ngay trên máy rồi bỏ đi, không bao giờ được lưu hay gửi đi. Bé vẫn chơi được bằng phím trên màn hình mà không cần micrô.',
        },
      ],
    },
    {
      heading: {
        en: 'Bluetooth, reminders and speech',
        vi: 'Bluetooth, lời nhắc và giọng đọc',
      },
      paragraphs: [
        {
          en: 'Bluetooth is used only to connect a digital piano. The app never asks for your location. Reminders are scheduled on the device. Spoken instructions are built into the app or read by an offline voice on your device. You can withdraw any permission in the system settings.',
          vi: 'Bluetooth chỉ dùng để kết nối đàn điện. Ứng dụng không bao giờ hỏi vị trí. Lời nhắc được hẹn ngay trên máy. Lời hướng dẫn có sẵn trong ứng dụng hoặc do giọng đọc ngoại tuyến của máy đọc. Ba mẹ có thể thu hồi mọi quyền trong phần cài đặt của máy.',
        },
      ],
    },
    {
      heading: {en: 'Purchases', vi: 'Mua gói học'},
      paragraphs: [
        {
          en: 'The app goes online only to ask your app store for prices and purchases. The store handles payment, and may collect purchase and diagnostic data under its own privacy policy. The app never sees your name or payment details. The store gives us sales reports, which are not linked to any child’s profile.',
          vi: 'Ứng dụng chỉ dùng mạng để hỏi cửa hàng ứng dụng về giá và các gói đã mua. Cửa hàng xử lý việc thanh toán, và có thể thu thập dữ liệu mua hàng, dữ liệu chẩn đoán theo chính sách riêng của họ. Ứng dụng không biết tên hay thông tin thanh toán của ba mẹ. Cửa hàng gửi cho chúng tôi báo cáo doanh thu, không gắn với hồ sơ của bé nào.',
        },
      ],
    },
    {
      heading: {en: 'Children', vi: 'Trẻ em'},
      paragraphs: [
        {
          en: 'Solfari is made for children and collects no personal information from them. It has no chat or sharing. Prices, outside links and permission requests are all behind the question for grown-ups.',
          vi: 'Solfari dành cho trẻ em và không thu thập thông tin cá nhân của các bé. Ứng dụng không có trò chuyện hay chia sẻ. Bảng giá, liên kết ra ngoài và yêu cầu cấp quyền đều nằm sau câu hỏi dành cho người lớn.',
        },
      ],
    },
    {
      heading: {en: 'Deleting data', vi: 'Xóa dữ liệu'},
      paragraphs: [
        {
          en: 'Deleting a profile removes everything about that child. Uninstalling the app removes all of its data. We hold no copy, so deleted data cannot be recovered.',
          vi: 'Xóa một hồ sơ là xóa mọi thông tin về bé đó. Gỡ ứng dụng là xóa toàn bộ dữ liệu. Chúng tôi không giữ bản sao, nên dữ liệu đã xóa không thể lấy lại.',
        },
      ],
    },
    {
      heading: {en: 'Questions and changes', vi: 'Thắc mắc và thay đổi'},
      paragraphs: [
        {
          en: '“We” is the publisher named on Solfari’s page in your app store, where you will also find how to reach us. If this policy changes, the new text comes with an update of the app.',
          vi: '“Chúng tôi” là nhà phát hành có tên trên trang Solfari trong cửa hàng ứng dụng; cách liên hệ cũng có ở đó. Khi chính sách thay đổi, nội dung mới sẽ đi kèm bản cập nhật ứng dụng.',
        },
      ],
    },
  ],
};
