import type {inputDevice as english} from '../en/inputDevice';

export const inputDevice: typeof english = {
  title: 'Kết nối đàn',
  welcome: 'Chào ba mẹ! {{name}} sẽ tập bằng đàn nào?',
  welcomeHint:
    'Ba mẹ chọn một cách để thử. Có thể đổi lại trong Góc phụ huynh.',
  question: '{{name}} tập bằng đàn nào?',
  later: 'Để sau',
  done: 'Xong',
  choices: {
    midi: {
      title: 'Đàn điện',
      hint: 'USB, Bluetooth',
      description: 'Nối bằng cáp USB hoặc Bluetooth. Chính xác nhất.',
    },
    mic: {
      title: 'Micrô',
      hint: 'Đàn cơ, organ',
      description: 'Nghe tiếng đàn cơ hoặc đàn organ đặt gần.',
    },
    screen: {
      title: 'Màn hình',
      hint: 'Không cần đàn',
      description: 'Chưa có đàn? Bé đàn ngay trên màn hình.',
    },
  },
  pianoTakesPriority:
    'Đàn điện đang kết nối nên Solfari sẽ tự chuyển sang đàn đó. Ba mẹ ngắt kết nối để luôn dùng cách này.',
  readout: {waiting: 'Bấm thử một phím', middleC: 'Đô giữa'},
  midi: {
    searching: 'Đang tìm đàn…',
    connected: 'Đã kết nối',
    noneFound: 'Chưa tìm thấy đàn',
    steps: {
      power: 'Bật đàn lên.',
      cable: 'Cắm cáp vào cổng USB của đàn, thường ghi “To Host”.',
      adapter: 'Cắm đầu kia vào thiết bị này, dùng đầu chuyển nếu cần.',
    },
    fallback: 'Đàn sẽ tự hiện ở đây. Trong lúc chờ, bé đàn trên màn hình.',
    unavailable: 'Thiết bị này không kết nối được với đàn điện',
    unavailableHint:
      'Ba mẹ hãy chọn Micrô để Solfari nghe tiếng từ loa của đàn.',
    sound: 'Âm thanh',
    keySounds: 'Phát tiếng đàn trên thiết bị này',
    keySoundsHint: 'Dành cho đàn không có loa.',
    usbAudio:
      'Khi cắm USB, âm thanh có thể chuyển sang loa của đàn. Nếu không nghe thấy Solfari, ba mẹ tăng âm lượng của đàn.',
  },
  bluetooth: {
    title: 'Đàn có Bluetooth',
    hint: 'Bật Bluetooth MIDI trên đàn rồi ghép nối tại đây. Ghép nối trong Cài đặt của thiết bị sẽ không dùng được.',
    location:
      'Android cần bật Vị trí để tìm đàn. Solfari không dùng vị trí của ba mẹ.',
    pair: 'Ghép nối đàn',
    pairing: 'Đang ghép nối…',
    results: {
      connected: 'Đàn đã kết nối. Ba mẹ bấm thử một phím nhé.',
      finished:
        'Chưa có đàn nào kết nối. Ba mẹ chờ vài giây, nếu vẫn chưa thấy thì ghép nối lại.',
      cancelled: 'Đã hủy ghép nối. Không có gì thay đổi.',
      denied:
        'Solfari chưa được dùng Bluetooth. Trong Cài đặt, ba mẹ cho phép Bluetooth hoặc Thiết bị ở gần rồi ghép nối lại.',
      unavailable:
        'Thiết bị này không hỗ trợ Bluetooth MIDI. Ba mẹ dùng cáp USB hoặc micrô nhé.',
      failed:
        'Chưa ghép nối được. Ba mẹ đưa thiết bị lại gần, ngắt đàn khỏi các thiết bị khác rồi thử lại.',
    },
  },
  mic: {
    searching: 'Đang kiểm tra micrô…',
    test: 'Thử micrô',
    level: 'Mức âm thanh',
    interrupted:
      'Cuộc gọi hoặc ứng dụng khác đang dùng micrô. Khi micrô rảnh, Solfari sẽ nghe tiếp.',
    privacy: 'Không ghi âm, không gửi đi đâu.',
    purpose:
      'Solfari nhận biết nốt nhạc ngay trên thiết bị. Không ghi âm, không gửi đi đâu.',
    placement: 'Ba mẹ đặt thiết bị lên giá nhạc và giữ phòng yên tĩnh.',
    ask: 'Cho Solfari nghe tiếng đàn',
    allow: 'Cho phép dùng micrô',
    denied: 'Solfari chưa được dùng micrô',
    steps: {
      open: 'Chạm vào Mở Cài đặt.',
      allowIos: 'Bật Micrô.',
      allowAndroid: 'Chọn Quyền, chọn Micrô rồi cho phép.',
      return: 'Quay lại Solfari.',
    },
    fallback: 'Trong lúc chờ, bé đàn trên màn hình.',
    unavailable: 'Không dùng được micrô',
    unavailableHint:
      'Ba mẹ đóng các ứng dụng đang dùng micrô rồi thử lại. Trong lúc chờ, bé đàn trên màn hình.',
  },
  tuning: {
    title: 'Cao độ của đàn',
    hint: 'Tên nốt hiện sai? Đàn lâu năm thường bị lệch dây. Ba mẹ đàn 5 phím để Solfari chỉnh theo đàn nhà mình.',
    grades: {
      inTune: 'Đàn đúng cao độ',
      slightlyFlat: 'Đàn hơi thấp hơn chuẩn',
      flat: 'Đàn thấp hơn chuẩn',
      slightlySharp: 'Đàn hơi cao hơn chuẩn',
      sharp: 'Đàn cao hơn chuẩn',
    },
    storedFlat: 'Đã chỉnh cho đàn thấp hơn chuẩn {{percent}}% của nửa cung.',
    storedSharp: 'Đã chỉnh cho đàn cao hơn chuẩn {{percent}}% của nửa cung.',
    start: 'Kiểm tra cao độ',
    reset: 'Đặt lại',
    restart: 'Làm lại từ đầu',
    playFirst: 'Đàn phím Đô giữa',
    play: 'Tiếp theo, đàn phím {{note}}',
    progress: '{{matched}}/{{total}}',
    mismatch:
      'Nghe chưa giống nốt {{note}}. Ba mẹ đàn lại hoặc làm lại từ đầu. Nếu vẫn vậy, đàn cần được lên dây.',
    saved: 'Đã lưu. Solfari sẽ nghe theo cao độ của đàn nhà mình.',
  },
  screen: {
    title: 'Đàn thử',
    hint: 'Bài học nào cũng dùng được các phím này, kể cả khi có đàn thật.',
  },
};
