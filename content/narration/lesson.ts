import type {NarrationLines} from './narrationLine';

export const LESSON_LINES = {
  listenFirst: {
    en: 'Listen first, and watch the keys.',
    vi: 'Con nghe mẫu và nhìn các phím nhé.',
  },
  yourTurn: {
    en: 'Now it’s your turn! Tap the pink button.',
    vi: 'Đến lượt con rồi! Con chạm vào nút màu hồng nhé.',
  },
  offerOneHand: {
    en: 'To try one hand first, tap a hand at the top.',
    vi: 'Muốn tập từng tay trước, con chạm vào bàn tay ở phía trên nhé.',
  },
  offerLeftHand: {
    en: 'Tap the two hands to add your left hand.',
    vi: 'Muốn đàn thêm tay trái, con chạm vào hình hai bàn tay nhé.',
  },
  findStartingKey: {
    en: 'Find this key on your piano, and play it.',
    vi: 'Con tìm phím này trên đàn của con rồi bấm nhé.',
  },
  goHigher: {
    en: 'Higher! Move to the right.',
    vi: 'Cao hơn nào! Con dịch sang phải nhé.',
  },
  goLower: {
    en: 'Lower! Move to the left.',
    vi: 'Thấp hơn nào! Con dịch sang trái nhé.',
  },
  foundKey: {en: 'You found it!', vi: 'Đúng phím rồi!'},
  playLitKey: {
    en: 'Play the key that lights up.',
    vi: 'Con bấm phím đang sáng nhé.',
  },
  microphoneOff: {
    en: 'The microphone is off, so play on the screen.',
    vi: 'Micrô đang tắt, con đàn trên màn hình nhé.',
  },
  hintDo: {en: 'Play C, with Do the Bear.', vi: 'Con bấm phím Đô của Gấu nhé.'},
  hintRe: {en: 'Play D, with Re the Fox.', vi: 'Con bấm phím Rê của Cáo nhé.'},
  hintMi: {en: 'Play E, with Mi the Cat.', vi: 'Con bấm phím Mi của Mèo nhé.'},
  hintFa: {en: 'Play F, with Fa the Frog.', vi: 'Con bấm phím Fa của Ếch nhé.'},
  hintSol: {
    en: 'Play G, with Sol the Turtle.',
    vi: 'Con bấm phím Sol của Rùa nhé.',
  },
  hintLa: {
    en: 'Play A, with La the Elephant.',
    vi: 'Con bấm phím La của Voi nhé.',
  },
  hintSi: {en: 'Play B, with Si the Owl.', vi: 'Con bấm phím Si của Cú nhé.'},
  hintBlackKey: {
    en: 'Play the black key that lights up.',
    vi: 'Con bấm phím đen đang sáng nhé.',
  },
  hintChord: {
    en: 'Play all the keys that light up.',
    vi: 'Con bấm tất cả các phím đang sáng nhé.',
  },
  hintFinger1: {
    en: 'Use your thumb, finger one.',
    vi: 'Con dùng ngón cái, ngón số một.',
  },
  hintFinger2: {en: 'Use finger two.', vi: 'Con dùng ngón số hai.'},
  hintFinger3: {en: 'Use finger three.', vi: 'Con dùng ngón số ba.'},
  hintFinger4: {en: 'Use finger four.', vi: 'Con dùng ngón số bốn.'},
  hintFinger5: {
    en: 'Use your little finger, finger five.',
    vi: 'Con dùng ngón út, ngón số năm.',
  },
  hintTapScreen: {
    en: 'Tap the bright key on the screen.',
    vi: 'Con chạm vào phím đang sáng trên màn hình nhé.',
  },
  hardPartListen: {
    en: 'Here is the tricky part. Listen to it slowly.',
    vi: 'Đây là đoạn khó. Con nghe thật chậm nhé.',
  },
  hardPartPlay: {
    en: 'Play it slowly. Get every note right, two times.',
    vi: 'Con đàn chậm thôi. Đàn đúng hết hai lần nhé.',
  },
  hardPartOnceMore: {
    en: 'Every note was right! One more time.',
    vi: 'Đúng hết rồi! Thêm một lần nữa nào.',
  },
  hardPartAgain: {
    en: 'Nearly! Take your time, and play it again.',
    vi: 'Gần được rồi! Con cứ từ từ đàn lại nhé.',
  },
  hardPartDone: {
    en: 'You have got it! Now play the whole piece.',
    vi: 'Con làm được rồi! Giờ mình đàn cả bài nhé.',
  },
  playRightHand: {
    en: 'You play the right hand. I will take the left.',
    vi: 'Con đàn tay phải nhé. Tay trái để mình lo.',
  },
  playLeftHand: {
    en: 'You play the left hand. I will take the right.',
    vi: 'Con đàn tay trái nhé. Tay phải để mình lo.',
  },
  chooseTempo: {
    en: 'This time the notes keep moving. Play each one as it reaches the pink window. Tap the turtle for slow, or the fox for fast.',
    vi: 'Lần này các nốt sẽ chạy liên tục. Nốt tới ô màu hồng thì con bấm nhé. Con chọn Rùa để đi chậm, hoặc Cáo để đi nhanh.',
  },
  followTheBeat: {en: 'Follow the beat!', vi: 'Con đàn theo nhịp nhé!'},
  readYourself: {
    en: 'No lights this time! Look at each note, and find its key. If you wait, I will help.',
    vi: 'Lần này phím không sáng đâu! Con nhìn từng nốt rồi tìm phím nhé. Cần thì mình sẽ giúp.',
  },
} as const satisfies NarrationLines;
