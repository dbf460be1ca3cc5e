import type {NarrationLines} from './narrationLine';

export const NAVIGATION_LINES = {
  firstRun: {
    en: 'Hello! Ask a grown-up to tap the plus.',
    vi: 'Chào con! Con nhờ ba mẹ bấm vào dấu cộng nhé!',
  },
  pickProfile: {
    en: 'Who is playing? Tap your animal!',
    vi: 'Ai chơi đàn nào? Con chạm vào bạn thú của con nhé!',
  },
  gateForGrownUps: {
    en: 'This part is for grown-ups.',
    vi: 'Phần này dành cho ba mẹ nhé.',
  },
  mapPlay: {
    en: 'Tap the pink button, and let’s play the piano!',
    vi: 'Con chạm vào nút màu hồng, mình cùng chơi đàn nào!',
  },
  mapExplore: {
    en: 'What a journey! Now pick a song or a game at the top.',
    vi: 'Con đã đi thật xa! Giờ con chọn bài hát hoặc trò chơi ở phía trên nhé!',
  },
  mapGoal: {
    en: 'Play a little every day to fill the pink ring!',
    vi: 'Mỗi ngày con tập một chút để vòng tròn hồng đầy lên nhé!',
  },
  mapGoalReached: {
    en: 'Your ring is full for today. Well done!',
    vi: 'Vòng tròn hôm nay đã đầy rồi. Con giỏi quá!',
  },
  landLocked: {
    en: 'This land opens later. Finish the land before it first.',
    vi: 'Vùng đất này sẽ mở sau. Con học xong vùng đất trước đã nhé!',
  },
  askGrownUp: {
    en: 'This one is locked. Ask a grown-up!',
    vi: 'Chỗ này đang khóa. Con nhờ ba mẹ giúp nhé!',
  },
  stagePlay: {
    en: 'Tap the pink button for your next lesson.',
    vi: 'Con chạm vào nút màu hồng để học bài tiếp theo nhé!',
  },
  stageComplete: {
    en: 'You finished this land! Tap any lesson to play it again.',
    vi: 'Con đã học xong vùng đất này! Con chạm vào bài nào cũng được để đàn lại nhé.',
  },
  lessonLocked: {
    en: 'Not yet! Play the pink one first.',
    vi: 'Chưa tới bài này đâu! Con học bài màu hồng trước nhé.',
  },
  welcomeDo: {
    en: 'I am Do the Bear. Welcome to Berry Meadow!',
    vi: 'Gấu Đô chào con! Đây là Đồng Cỏ Dâu.',
  },
  welcomeRe: {
    en: 'I am Re the Fox. Welcome to Maple Woods!',
    vi: 'Cáo Rê chào con! Đây là Rừng Lá Phong.',
  },
  welcomeMi: {
    en: 'I am Mi the Cat. Welcome to Lantern Town!',
    vi: 'Mèo Mi chào con! Đây là Phố Đèn Lồng.',
  },
  welcomeFa: {
    en: 'I am Fa the Frog. Welcome to Lotus Pond!',
    vi: 'Ếch Fa chào con! Đây là Ao Sen.',
  },
  welcomeSol: {
    en: 'I am Sol the Turtle. Welcome to Emerald Bay!',
    vi: 'Rùa Sol chào con! Đây là Vịnh Ngọc Bích.',
  },
  welcomeLa: {
    en: 'I am La the Elephant. Welcome to the Cloud Mountains!',
    vi: 'Voi La chào con! Đây là Núi Mây.',
  },
  welcomeSi: {
    en: 'I am Si the Owl. Welcome to the Starlight Sky!',
    vi: 'Cú Si chào con! Đây là Bầu Trời Sao.',
  },
  paused: {
    en: 'Time for a rest. Tap the pink button to keep playing.',
    vi: 'Mình nghỉ một chút. Con chạm vào nút màu hồng để chơi tiếp nhé!',
  },
  pianoUnplugged: {
    en: 'I can’t hear your piano. Plug it in again, or tap the pink button to play on the screen.',
    vi: 'Đàn bị ngắt kết nối rồi. Con cắm lại đàn, hoặc chạm vào nút màu hồng để đàn trên màn hình nhé!',
  },
  microphoneStopped: {
    en: 'I can’t hear you right now. Tap the pink button to play on the screen.',
    vi: 'Micrô đang không nghe được. Con chạm vào nút màu hồng để đàn trên màn hình nhé!',
  },
} as const satisfies NarrationLines;
