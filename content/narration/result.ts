import type {NarrationLines} from './narrationLine';

export const RESULT_LINES = {
  praiseWonderful: {
    en: 'Wonderful! Three stars!',
    vi: 'Tuyệt vời! Con được ba ngôi sao!',
  },
  praiseBrilliant: {
    en: 'Brilliant playing! Three stars!',
    vi: 'Con giỏi quá! Ba ngôi sao!',
  },
  praiseBeautiful: {
    en: 'That was beautiful! Three stars!',
    vi: 'Con đàn hay quá! Ba ngôi sao!',
  },
  praiseWellDone: {
    en: 'Well done! Two stars!',
    vi: 'Giỏi lắm! Con được hai ngôi sao!',
  },
  praiseGreatJob: {
    en: 'Great job! Two stars!',
    vi: 'Tốt lắm! Hai ngôi sao cho con!',
  },
  praiseYouDidIt: {
    en: 'You did it! One star!',
    vi: 'Con làm được rồi! Một ngôi sao!',
  },
  resultTryAgain: {
    en: 'Good try! Every pianist needs practice.',
    vi: 'Con đã rất cố gắng! Ai học đàn cũng cần tập nhiều mà.',
  },
  resultSteady: {
    en: 'Right on the beat! You earned the rhythm badge.',
    vi: 'Đúng nhịp rồi! Con được huy hiệu nhịp điệu.',
  },
  resultRushing: {
    en: 'You were a little quick. Wait for each note to reach the pink window.',
    vi: 'Con đàn hơi nhanh. Con chờ nốt tới ô màu hồng rồi bấm nhé.',
  },
  resultDragging: {
    en: 'You were a little slow. Get your finger ready early, or try the turtle.',
    vi: 'Con đàn hơi chậm. Con đặt ngón tay sẵn, hoặc thử đi cùng Rùa nhé.',
  },
  resultUneven: {
    en: 'Keeping time is tricky. Try it with the turtle, and count along.',
    vi: 'Giữ nhịp hơi khó đấy. Con thử đi cùng Rùa và đếm theo nhé.',
  },
  resultReader: {
    en: 'You read the music yourself! You earned the reading badge.',
    vi: 'Con đã tự đọc được bản nhạc! Con được huy hiệu đọc nhạc.',
  },
  resultKeepReading: {
    en: 'You are learning to read music. Look where each note sits on the lines.',
    vi: 'Con sắp đọc được rồi. Con nhìn xem mỗi nốt nằm ở dòng nào nhé.',
  },
  resultOneHand: {en: 'That hand is ready!', vi: 'Tay này xong rồi!'},
  resultNewSticker: {
    en: 'Look, a new sticker for you!',
    vi: 'Con xem này, một hình dán mới!',
  },
  actionNext: {
    en: 'Tap the pink button to go on.',
    vi: 'Con chạm vào nút màu hồng để đi tiếp nhé.',
  },
  actionRetry: {
    en: 'Tap the pink button, and let’s try again!',
    vi: 'Con chạm vào nút màu hồng, mình thử lại nào!',
  },
  actionHardPart: {
    en: 'Tap the pink button, and we will practise just the tricky part.',
    vi: 'Con chạm vào nút màu hồng, mình tập riêng đoạn khó nhé.',
  },
  actionBothHands: {
    en: 'Tap the pink button to play with both hands.',
    vi: 'Con chạm vào nút màu hồng để đàn hai tay nhé.',
  },
  inviteHardPart: {
    en: 'One part was tricky. Tap the glowing target to practise it.',
    vi: 'Có một đoạn hơi khó. Con chạm vào tấm bia đang phát sáng để tập nhé.',
  },
  inviteInTime: {
    en: 'Can you play it with the beat? Tap the glowing green button!',
    vi: 'Con thử đàn theo nhịp nhé? Con chạm vào nút xanh đang phát sáng nào!',
  },
  inviteReading: {
    en: 'Can you play it without the lights? Tap the glowing eye!',
    vi: 'Con thử đàn khi phím không sáng nhé? Con chạm vào con mắt đang phát sáng nào!',
  },
} as const satisfies NarrationLines;
