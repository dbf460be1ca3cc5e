import {getItemAt} from '../domain/getItemAt';
import type {LocalizedText} from '../domain/language';

/** Written for a parent who knows no music. */
export interface ParentTip {
  /** What the stage teaches. */
  readonly topic: LocalizedText;
  /** One thing to watch or try together. */
  readonly activity: LocalizedText;
}

/** In stage order. */
const PARENT_TIPS: readonly ParentTip[] = [
  {
    topic: {
      en: 'Sitting well, finger numbers and the first three notes.',
      vi: 'Tư thế ngồi, số ngón tay và ba nốt đầu tiên.',
    },
    activity: {
      en: 'Look from the side: elbows level with the keys, feet resting on something, hand round as if it holds a small orange. A cushion and a footstool usually fix the first two.',
      vi: 'Ba mẹ nhìn từ bên cạnh: khuỷu tay bé ngang phím đàn, chân có chỗ đặt, bàn tay khum như đang cầm quả quýt. Nếu bé ngồi thấp, hãy kê thêm gối và một chiếc ghế để chân.',
    },
  },
  {
    topic: {
      en: 'Five notes, one for each finger of the right hand.',
      vi: 'Năm nốt cho năm ngón của tay phải.',
    },
    activity: {
      en: 'Watch that each finger keeps its own key, and that one finger isn’t poking them all. At the table, call out numbers from 1 (thumb) to 5 (little finger) for your child to tap.',
      vi: 'Ba mẹ xem mỗi ngón có giữ đúng phím của mình không, hay bé chỉ dùng một ngón. Lúc ngồi ở bàn, hãy gọi số từ 1 (ngón cái) đến 5 (ngón út) để bé gõ đúng ngón đó.',
    },
  },
  {
    topic: {
      en: 'The left hand’s first notes, then taking turns with the right.',
      vi: 'Những nốt đầu tiên của tay trái, rồi hai tay thay phiên nhau.',
    },
    activity: {
      en: 'Trace both hands on paper and number the fingers together. Both thumbs are 1, so the hands mirror each other. Then call “left 5” or “right 2” for your child to wiggle.',
      vi: 'Cùng bé vẽ viền hai bàn tay lên giấy rồi đánh số các ngón. Hai ngón cái đều là số 1. Sau đó ba mẹ gọi “trái 5” hay “phải 2” để bé nhúc nhích đúng ngón.',
    },
  },
  {
    topic: {
      en: 'One tune shared by both hands, and silent beats called rests.',
      vi: 'Hai tay chia nhau một giai điệu, và dấu lặng.',
    },
    activity: {
      en: 'Clap together slowly: clap, clap, clap, “shh”. Open your hands on “shh” and give it as long as a clap. That is a rest, and children tend to hurry past it.',
      vi: 'Cùng bé vỗ tay chậm: vỗ, vỗ, vỗ, “suỵt”. Khi “suỵt” thì xòe tay ra, lâu bằng một tiếng vỗ. Đó là dấu lặng, chỗ các bé hay vội bỏ qua.',
    },
  },
  {
    topic: {
      en: 'Music that counts in threes.',
      vi: 'Bài nhạc đếm theo nhịp ba.',
    },
    activity: {
      en: 'Count “ONE, two, three” aloud: pat your knees on one, and clap on two and three. Keep going round without a pause after three.',
      vi: 'Cùng bé đếm to “MỘT, hai, ba”: vỗ đùi ở một, vỗ tay ở hai và ba. Cứ lặp lại đều đều, đừng dừng sau tiếng ba.',
    },
  },
  {
    topic: {
      en: 'Opening the hand to reach a new note, A.',
      vi: 'Mở rộng bàn tay để với tới nốt La.',
    },
    activity: {
      en: 'Watch the little finger. If it locks straight to reach the far key, ask your child to shake the hand loose and let the arm carry it a little to the right.',
      vi: 'Ba mẹ để ý ngón út. Nếu ngón duỗi cứng để với phím xa, hãy bảo bé vẩy tay cho mềm rồi đưa cả cánh tay nhích sang phải một chút.',
    },
  },
  {
    topic: {
      en: 'Both hands at once: the left holds while the right moves.',
      vi: 'Hai tay cùng đàn: tay trái giữ phím, tay phải đi giai điệu.',
    },
    activity: {
      en: 'Try it on the table first: the left hand presses and stays down while the right taps four times. Slower playing is normal now, so praise the hand that stays down.',
      vi: 'Cho bé thử trên mặt bàn trước: tay trái ấn và giữ yên, tay phải gõ bốn lần. Lúc này bé đàn chậm lại là bình thường, ba mẹ hãy khen khi tay trái giữ được phím.',
    },
  },
  {
    topic: {
      en: 'Quick notes, two to a beat.',
      vi: 'Nốt móc đơn: hai nốt trong một phách.',
    },
    activity: {
      en: 'March round the room saying “walk, walk, run-ning, walk”. Your feet stay steady, and “run-ning” fits into one step. Then clap the words.',
      vi: 'Cùng bé bước đều quanh phòng và đọc “đi, đi, chạy-chạy, đi”. Chân vẫn bước đều, hai tiếng “chạy-chạy” nằm gọn trong một bước. Sau đó vỗ tay theo lời đọc.',
    },
  },
  {
    topic: {
      en: 'Two left-hand keys at once, like a drum under the tune.',
      vi: 'Tay trái bấm hai phím cùng lúc, như tiếng trống đệm.',
    },
    activity: {
      en: 'Close your eyes while the left thumb and little finger play together. Say whether you heard one “boom” or a “ba-boom”. Can your child make five single booms in a row?',
      vi: 'Ba mẹ nhắm mắt nghe bé bấm ngón cái và ngón út tay trái cùng lúc, rồi nói xem đó là một tiếng “tùng” hay hai tiếng “tùng-tùng”. Đố bé làm được năm tiếng gọn liền nhau.',
    },
  },
  {
    topic: {
      en: 'Moving both hands to a new place, starting on G.',
      vi: 'Chuyển hai tay sang thế tay mới, bắt đầu từ nốt Sol.',
    },
    activity: {
      en: 'Hunt for every G together. In each group of three black keys, it is the white key between the first and the second. Then hands in the lap, and find one again.',
      vi: 'Cùng bé đi tìm mọi phím Sol. Trong mỗi nhóm ba phím đen, Sol là phím trắng nằm giữa phím đen thứ nhất và thứ hai. Rồi cho bé đặt tay lên đùi và tìm lại.',
    },
  },
  {
    topic: {
      en: 'Sharps and flats: playing the black keys.',
      vi: 'Dấu thăng, dấu giáng và các phím đen.',
    },
    activity: {
      en: 'Point to a white key and say “sharp” or “flat”. Your child plays the very next key: to the right for sharp, to the left for flat. Then swap, and let them check you.',
      vi: 'Ba mẹ chỉ một phím trắng rồi nói “thăng” hoặc “giáng”. Bé bấm phím sát ngay bên cạnh: thăng thì sang phải, giáng thì sang trái. Sau đó đổi vai để bé chấm cho ba mẹ.',
    },
  },
  {
    topic: {
      en: 'The first chord: three left-hand keys together.',
      vi: 'Hợp âm đầu tiên: tay trái bấm ba phím cùng lúc.',
    },
    activity: {
      en: 'Listen for three keys landing as one sound, from the little finger, middle finger and thumb. If it is hard, start with the outer two and add the middle one. Stop if the hand tires.',
      vi: 'Ba mẹ nghe xem ngón út, ngón giữa và ngón cái có xuống phím cùng lúc không. Nếu khó, cho bé bấm hai ngón ngoài trước rồi thêm ngón giữa. Bé mỏi tay thì nghỉ.',
    },
  },
  {
    topic: {
      en: 'Changing between two chords.',
      vi: 'Chuyển qua lại giữa hai hợp âm.',
    },
    activity: {
      en: 'Watch the left thumb: it stays on the same key in both chords. Call “home” for the first chord and “away” for the new one, slowly, until your child can change without looking.',
      vi: 'Ba mẹ nhìn ngón cái tay trái: ngón này ở yên một phím trong cả hai hợp âm. Gọi chậm “về bến” cho hợp âm cũ, “ra khơi” cho hợp âm mới, đến khi bé đổi được mà không cần nhìn.',
    },
  },
  {
    topic: {
      en: 'A long note followed by a short one.',
      vi: 'Tiết tấu chấm dôi: một nốt dài rồi một nốt ngắn.',
    },
    activity: {
      en: 'Sing “Lon-don Bridge is” and clap each syllable: the first is long and the second short. Then tap a steady beat on the table while your child claps it.',
      vi: 'Ba mẹ gõ đều lên bàn, bé vỗ tay và đọc “sóóóng, vỗ, bờ”: tiếng đầu ngân dài qua tiếng gõ thứ hai, tiếng “vỗ” thật ngắn, tiếng “bờ” rơi đúng tiếng gõ thứ ba.',
    },
  },
  {
    topic: {
      en: 'A third chord, and moving among all three.',
      vi: 'Thêm hợp âm thứ ba và chuyển giữa cả ba hợp âm.',
    },
    activity: {
      en: 'Let your child pick a toy for each of the three chords. Hold up one toy at a time, and they play its chord with the left hand. Wait for the hand to find its shape.',
      vi: 'Cho bé chọn ba món đồ chơi, mỗi món là một hợp âm. Ba mẹ giơ món nào, bé bấm hợp âm đó bằng tay trái. Hãy chờ bé xếp xong ngón, đừng giục.',
    },
  },
  {
    topic: {
      en: 'The scale: eight notes in a row, with the thumb passing under.',
      vi: 'Gam Đô trưởng: tám nốt liền nhau và cách luồn ngón cái.',
    },
    activity: {
      en: 'Say the fingers aloud on the way up: “1, 2, 3, 1, 2, 3, 4, 5”. After 3, the thumb slips under the hand. Watch that the elbow stays still and doesn’t swing out.',
      vi: 'Ba mẹ đọc to số ngón khi bé đàn đi lên: “1, 2, 3, 1, 2, 3, 4, 5”. Sau ngón số 3, ngón cái luồn dưới bàn tay. Để ý cho khuỷu tay bé ở yên, không khuỳnh ra.',
    },
  },
  {
    topic: {
      en: 'Music in G, where every F becomes a black key.',
      vi: 'Giọng Sol trưởng: mọi nốt Fa đều thành Fa thăng.',
    },
    activity: {
      en: 'Before a piece, ask your child to show you the sharp sign (#) at the start of the music and the key that it means: the first of the three black keys.',
      vi: 'Trước mỗi bài, ba mẹ nhờ bé chỉ dấu thăng ở đầu khuông nhạc và phím tương ứng: phím đầu tiên trong nhóm ba phím đen.',
    },
  },
  {
    topic: {
      en: 'Minor music, with its softer, darker sound.',
      vi: 'Giọng thứ, với màu âm dịu và buồn hơn.',
    },
    activity: {
      en: 'Ask for one old piece and one from this stage. Guess which is “sunny” and which is “misty”, and make up a story for each together.',
      vi: 'Nhờ bé đàn một bài cũ và một bài của chặng này. Ba mẹ đoán xem bài nào “nắng”, bài nào “sương mù”, rồi cùng bé nghĩ một câu chuyện cho mỗi bài.',
    },
  },
  {
    topic: {
      en: 'Broken chords: a chord played one note at a time.',
      vi: 'Hợp âm rải: đàn lần lượt từng nốt của hợp âm.',
    },
    activity: {
      en: 'Ask for the left hand alone: three keys together, then the same three one by one. Listen for even steps, like a ticking clock, with no bump from the thumb.',
      vi: 'Nhờ bé đàn riêng tay trái: bấm ba phím cùng lúc, rồi bấm lần lượt từng phím. Ba mẹ nghe xem các nốt có đều như đồng hồ tích tắc không, ngón cái có bị mạnh quá không.',
    },
  },
  {
    topic: {
      en: 'The waltz: one low note and two light chords.',
      vi: 'Điệu van: một nốt trầm và hai tiếng đệm nhẹ.',
    },
    activity: {
      en: 'Sway and say “OOM-pah-pah” while your child plays the left hand. The low note is a big step and the other two are tiptoes. Can you dance to it without stopping?',
      vi: 'Ba mẹ đung đưa và đọc “BÙM-chát-chát” khi bé đàn tay trái. Nốt trầm là một bước dài, hai tiếng sau nhẹ như nhón chân. Thử xem ba mẹ có nhún theo được liền mạch không.',
    },
  },
  {
    topic: {
      en: 'Concert pieces that use every left-hand pattern.',
      vi: 'Các bài biểu diễn dùng mọi kiểu đệm tay trái.',
    },
    activity: {
      en: 'Hold a concert at home. Your child picks two pieces, announces them, plays on through any slip, and bows. Afterwards, name one moment that you loved.',
      vi: 'Hãy mở một buổi hòa nhạc tại nhà. Bé chọn hai bài, tự giới thiệu, lỡ nhầm vẫn đàn tiếp, rồi cúi chào. Sau đó ba mẹ kể cho bé nghe đoạn mình thích nhất.',
    },
  },
];

export function getParentTip(stageId: number): ParentTip {
  return getItemAt(PARENT_TIPS, stageId - 1);
}
