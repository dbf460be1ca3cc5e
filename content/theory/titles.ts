import type {LocalizedText} from '../../domain/language';
import type {THEORY_LINES} from '../narration/theory';

export const THEORY_TITLES: Record<keyof typeof THEORY_LINES, LocalizedText> = {
  theoryPosture: {en: 'Sit tall at the piano', vi: 'Ngồi thẳng lưng bên đàn'},
  theoryFingerNumbers: {
    en: 'Round fingers, 1 to 5',
    vi: 'Năm ngón tay khum tròn',
  },
  theoryFindC: {
    en: 'C lives left of the two black keys',
    vi: 'Đô ở bên trái hai phím đen',
  },
  theoryQuarterAndHalf: {
    en: 'Short notes and long notes',
    vi: 'Nốt ngắn và nốt dài',
  },
  theoryNoteD: {
    en: 'D is between the two black keys',
    vi: 'Rê ở giữa hai phím đen',
  },
  theoryNoteE: {
    en: 'E is right of the two black keys',
    vi: 'Mi ở bên phải hai phím đen',
  },
  theoryWholeNote: {
    en: 'A whole note lasts four beats',
    vi: 'Nốt tròn dài bốn phách',
  },
  theoryFiveFriends: {
    en: 'Five friends, five fingers',
    vi: 'Năm người bạn, năm ngón tay',
  },
  theoryTrebleStaff: {
    en: 'The staff is a ladder',
    vi: 'Khuông nhạc như chiếc thang',
  },
  theoryStepAndSkip: {en: 'Steps and skips', vi: 'Liền bậc và cách bậc'},
  theoryNoteG: {en: 'G is for your little finger', vi: 'Ngón út đàn nốt Sol'},
  theoryLeftHand: {
    en: 'Both thumbs are number 1',
    vi: 'Hai ngón cái đều là số 1',
  },
  theoryLowC: {en: 'Walk left to low C', vi: 'Sang trái tìm Đô trầm'},
  theoryBassClef: {
    en: 'The bass clef is for low notes',
    vi: 'Khóa Fa dành cho nốt trầm',
  },
  theoryTakeTurns: {en: 'Hands take turns', vi: 'Hai tay thay nhau đàn'},
  theoryLowFAndG: {en: 'Low F and low G', vi: 'Fa trầm và Sol trầm'},
  theoryEndTogether: {en: 'Finish with both hands', vi: 'Hai tay cùng kết bài'},
  theoryTwoThumbs: {
    en: 'Two thumbs share middle C',
    vi: 'Hai ngón cái chung Đô giữa',
  },
  theoryGrandStaff: {
    en: 'Middle C is in the middle',
    vi: 'Đô giữa nằm ở chính giữa',
  },
  theoryQuarterRest: {
    en: 'Shh! A rest is quiet',
    vi: 'Suỵt! Dấu lặng là im lặng',
  },
  theoryLowA: {
    en: 'Low A is on the top line',
    vi: 'La trầm ở dòng kẻ trên cùng',
  },
  theoryHalfRest: {
    en: 'A half rest lasts two beats',
    vi: 'Dấu lặng trắng dài hai phách',
  },
  theoryThreeBeats: {en: 'Count one, two, three', vi: 'Đếm một, hai, ba'},
  theoryDottedHalf: {
    en: 'A dotted half note lasts three beats',
    vi: 'Nốt trắng chấm dôi dài ba phách',
  },
  theoryPickup: {
    en: 'A little step before the gate',
    vi: 'Bước lấy đà trước cổng',
  },
  theoryOpenHand: {en: 'Open your hand', vi: 'Mở rộng bàn tay'},
  theoryNoteA: {en: 'A is in the second space', vi: 'La nằm ở khe thứ hai'},
  theoryHandHop: {en: 'Hop to a new place', vi: 'Chuyển tay sang chỗ mới'},
  theoryStackedNotes: {
    en: 'Stacked notes play together',
    vi: 'Nốt thẳng hàng đàn cùng lúc',
  },
  theoryHoldAndWalk: {
    en: 'One hand holds, one hand walks',
    vi: 'Một tay giữ, một tay bước',
  },
  theoryHomeAndBridge: {
    en: 'C is home, G is the bridge',
    vi: 'Đô là nhà, Sol là cây cầu',
  },
  theoryBassDAndF: {
    en: 'Your left hand visits D and F',
    vi: 'Tay trái ghé thăm Rê và Fa',
  },
  theoryTwoBassNotes: {
    en: 'Two left-hand notes in a bar',
    vi: 'Tay trái đàn hai nốt mỗi ô nhịp',
  },
  theoryRunningSteps: {
    en: 'One big step, two little steps',
    vi: 'Một bước lớn, hai bước nhỏ',
  },
  theoryBeam: {
    en: 'Eighth notes hold hands',
    vi: 'Hai nốt móc đơn nắm tay nhau',
  },
  theoryTwoBeats: {
    en: 'Strong, weak: count to two',
    vi: 'Nhịp hai bốn: mạnh, nhẹ',
  },
  theoryDrumsticks: {
    en: 'Two fingers, like drumsticks',
    vi: 'Hai ngón tay như đôi dùi trống',
  },
  theoryFifth: {en: 'C to G is a fifth', vi: 'Từ Đô đến Sol là quãng năm'},
  theoryFiveLanterns: {
    en: 'Five lanterns, five notes',
    vi: 'Năm đèn lồng, năm nốt nhạc',
  },
  theoryFifthOnD: {
    en: 'A new drum on D and A',
    vi: 'Tiếng trống mới: Rê và La',
  },
  theoryFindG: {
    en: 'G is inside the three black keys',
    vi: 'Sol ở trong nhóm ba phím đen',
  },
  theoryHopToG: {en: 'Hop from C to G', vi: 'Nhảy từ Đô sang Sol'},
  theoryHighNotes: {en: 'B, high C and high D', vi: 'Si, Đô cao và Rê cao'},
  theoryLeftHandOnG: {
    en: 'Your left hand moves to G',
    vi: 'Tay trái chuyển sang Sol',
  },
  theoryFifthOnG: {en: 'Both hands on G', vi: 'Hai tay cùng ở nhà Sol'},
  theorySharp: {
    en: 'A sharp hops to the right',
    vi: 'Dấu thăng nhảy sang phải',
  },
  theoryFlat: {en: 'A flat hops to the left', vi: 'Dấu giáng nhảy sang trái'},
  theorySlideForward: {
    en: 'Slide in to reach the black key',
    vi: 'Đưa tay vào để chạm phím đen',
  },
  theoryChord: {en: 'Three notes make a chord', vi: 'Ba nốt làm thành hợp âm'},
  theoryChordFingers: {
    en: 'Fingers 5, 3 and 1 land together',
    vi: 'Ngón 5, 3 và 1 cùng nhấn',
  },
  theoryTuneOverChord: {
    en: 'A tune above the chord',
    vi: 'Giai điệu hát trên hợp âm',
  },
  theoryChordV7: {en: 'A new chord: G7', vi: 'Hợp âm mới: Sol bảy'},
  theorySailHome: {en: 'Sail away and come home', vi: 'Ra khơi rồi về bến'},
  theoryMatchChords: {
    en: 'Each note has a chord friend',
    vi: 'Nốt nào đi với hợp âm nấy',
  },
  theoryLongAndShort: {
    en: 'A long wave and a little splash',
    vi: 'Sóng dài và bọt sóng nhỏ',
  },
  theoryDot: {en: 'The dot adds half', vi: 'Dấu chấm dôi thêm một nửa'},
  theoryClapLongShort: {en: 'Clap long, short', vi: 'Vỗ tay dài, ngắn'},
  theoryWavesOverChord: {
    en: 'Waves above the chord',
    vi: 'Sóng vỗ trên hợp âm',
  },
  theoryChordIV: {en: 'A new chord: F', vi: 'Hợp âm mới: Fa'},
  theoryThreeShells: {
    en: 'Three shells, three chords',
    vi: 'Ba vỏ sò, ba hợp âm',
  },
  theoryRoundTrip: {
    en: 'Sail around three islands',
    vi: 'Đi một vòng qua ba hòn đảo',
  },
  theoryScale: {en: 'Eight steps from C to C', vi: 'Tám bậc từ Đô lên Đô'},
  theoryThumbUnder: {
    en: 'Your thumb goes through a tunnel',
    vi: 'Ngón cái chui qua đường hầm',
  },
  theoryFingerOver: {
    en: 'Finger 3 crosses the bridge',
    vi: 'Ngón số 3 bước qua cầu',
  },
  theoryScaleOverChords: {
    en: 'Climb above the chords',
    vi: 'Leo gam trên hợp âm',
  },
  theoryKeySignature: {
    en: 'One sharp changes every F',
    vi: 'Một dấu thăng đổi mọi nốt Fa',
  },
  theoryChordsInG: {
    en: 'The same shapes, moved to G',
    vi: 'Thế bấm quen ở nhà Sol',
  },
  theoryScaleInG: {en: 'The path up to high G', vi: 'Đường lên nốt Sol cao'},
  theoryChordIVInG: {
    en: 'Reach your thumb up to E',
    vi: 'Ngón cái vươn tới nốt Mi',
  },
  theoryMajorAndMinor: {
    en: 'Sunny major, misty minor',
    vi: 'Hợp âm trưởng và hợp âm thứ',
  },
  theoryHandsOnA: {en: 'Both hands move to A', vi: 'Hai tay chuyển sang La'},
  theoryGSharp: {en: 'G sharp leans toward A', vi: 'Sol thăng nghiêng về La'},
  theoryMinorChordIV: {
    en: 'A new misty chord: D minor',
    vi: 'Hợp âm mới: Rê thứ',
  },
  theoryMinorScale: {
    en: 'The misty path from A to A',
    vi: 'Đường mờ sương từ La lên La',
  },
  theoryDSharp: {en: 'D sharp is next to E', vi: 'Rê thăng ở sát bên Mi'},
  theoryBrokenChord: {
    en: 'A chord opens into a row',
    vi: 'Hợp âm rải ra thành hàng',
  },
  theoryBrokenFingers: {
    en: 'Fingers 5, 3, 1 take turns',
    vi: 'Ngón 5, 3, 1 lần lượt đàn',
  },
  theoryTuneOverStars: {
    en: 'A bright tune above soft stars',
    vi: 'Giai điệu sáng trên nền sao',
  },
  theoryBrokenInNewKeys: {
    en: 'Sparkle on G and on A',
    vi: 'Lấp lánh ở nhà Sol và nhà La',
  },
  theoryOomPahPah: {en: 'Oom-pah-pah!', vi: 'Bùm, chát, chát!'},
  theoryWaltzFingers: {
    en: 'One finger, then two fingers twice',
    vi: 'Một ngón, rồi hai ngón hai lần',
  },
  theoryWaltzDance: {en: 'Dance in three', vi: 'Khiêu vũ nhịp ba'},
  theoryWaltzInNewKeys: {
    en: 'Waltz on G and on A',
    vi: 'Điệu van ở nhà Sol và nhà La',
  },
  theoryAlberti: {en: 'Low, high, middle, high', vi: 'Thấp, cao, giữa, cao'},
  theoryFourPatterns: {
    en: 'Four ways to play one chord',
    vi: 'Bốn cách đàn một hợp âm',
  },
  theoryConcert: {
    en: 'Sit, breathe, play, bow',
    vi: 'Ngồi, hít thở, đàn, cúi chào',
  },
};
