import type {NarrationLines} from './narrationLine';

export const GAME_LINES = {
  gamesPick: {
    en: 'Pick a game! Or tap the little piano to play anything you like.',
    vi: 'Con chọn một trò chơi nhé! Hoặc chạm vào cây đàn nhỏ để đàn tùy thích.',
  },
  gameStart: {
    en: 'Now you try! Tap the pink button.',
    vi: 'Đến lượt con! Con chạm vào nút màu hồng nhé.',
  },
  gameReady: {en: 'Get ready!', vi: 'Sẵn sàng nào!'},
  gameListenFirst: {
    en: 'Wait, and listen first.',
    vi: 'Con nghe trước đã nhé.',
  },
  gameTimeUp: {en: 'Time is up!', vi: 'Hết giờ rồi!'},
  gameNewBest: {
    en: 'Wow, your best score ever! Tap the pink button to play again.',
    vi: 'Ồ, kỷ lục mới của con! Con chạm vào nút màu hồng để chơi lại nhé!',
  },
  gameOver: {
    en: 'Look at all your stars! Tap the pink button to play again.',
    vi: 'Con được ngôi sao rồi này! Con chạm vào nút màu hồng để chơi lại nhé!',
  },
  gameNoScore: {
    en: 'Good try! Tap the light bulb to see how, or the pink button to play again.',
    vi: 'Con đã cố gắng rồi! Con chạm vào bóng đèn để xem cách chơi, hoặc nút màu hồng để chơi lại nhé!',
  },
  gamePraiseYes: {en: 'Yes!', vi: 'Đúng rồi!'},
  gamePraiseGreat: {en: 'Great!', vi: 'Giỏi quá!'},
  gamePraiseSuper: {en: 'Super!', vi: 'Siêu quá!'},
  gamePraiseHooray: {en: 'Hooray!', vi: 'Hoan hô!'},
  gamePraiseLovely: {en: 'Lovely!', vi: 'Hay lắm!'},
  gamePraiseWow: {en: 'Wow!', vi: 'Tuyệt vời!'},
  gamePraiseBravo: {en: 'Bravo!', vi: 'Tài quá!'},
  findKeyIntroCall: {
    en: 'Your friends are hiding! One pops up and calls a note.',
    vi: 'Các bạn đang chơi trốn tìm! Một bạn sẽ ló ra và gọi tên nốt.',
  },
  findKeyIntroPress: {
    en: 'Find your friend’s key, and play it.',
    vi: 'Con tìm phím của bạn ấy rồi đàn nhé.',
  },
  findKeyIntroReward: {
    en: 'The right key wins a balloon!',
    vi: 'Đàn đúng phím là con có một quả bóng bay!',
  },
  findKeyDo: {en: 'Find C!', vi: 'Tìm phím Đô!'},
  findKeyRe: {en: 'Find D!', vi: 'Tìm phím Rê!'},
  findKeyMi: {en: 'Find E!', vi: 'Tìm phím Mi!'},
  findKeyFa: {en: 'Find F!', vi: 'Tìm phím Fa!'},
  findKeySol: {en: 'Find G!', vi: 'Tìm phím Sol!'},
  findKeyLa: {en: 'Find A!', vi: 'Tìm phím La!'},
  findKeySi: {en: 'Find B!', vi: 'Tìm phím Si!'},
  findKeyHint: {
    en: 'Here it is! Play this key.',
    vi: 'Ở đây này! Con đàn phím này nhé.',
  },
  findKeyCorrected: {en: 'That is the one!', vi: 'Phím này đây!'},
  highLowIntroListen: {
    en: 'La the Elephant sings two notes. Listen!',
    vi: 'Voi La hát hai nốt. Con nghe nhé!',
  },
  highLowIntroHigh: {
    en: 'The second note went high. Tap the owl, up in the sky!',
    vi: 'Nốt sau cao hơn. Con chạm vào bạn Cú trên trời nhé!',
  },
  highLowIntroLow: {
    en: 'The second note went low. Tap the turtle, down in the sea!',
    vi: 'Nốt sau thấp hơn. Con chạm vào bạn Rùa dưới biển nhé!',
  },
  highLowQuestion: {
    en: 'If it goes high, tap the owl. If it goes low, tap the turtle. Listen!',
    vi: 'Nốt sau cao hơn thì con chạm vào bạn Cú, thấp hơn thì chạm vào bạn Rùa. Con nghe nhé!',
  },
  highLowWentHigh: {en: 'It went high.', vi: 'Cao hơn đấy.'},
  highLowWentLow: {en: 'It went low.', vi: 'Thấp hơn đấy.'},
  tapAlongIntroListen: {
    en: 'Mi the Cat plays her drum. Listen, and watch the lanterns!',
    vi: 'Mèo Mi gõ trống. Con nghe và nhìn đèn lồng nhé!',
  },
  tapAlongIntroTap: {
    en: 'Wait for four clicks. Then tap the same rhythm on the big drum, or on any piano key.',
    vi: 'Con chờ bốn tiếng tích, rồi gõ giống Mèo Mi lên trống lớn, hoặc phím đàn nào cũng được.',
  },
  tapAlongListen: {en: 'Listen!', vi: 'Nghe nhé!'},
  tapAlongYourTurn: {en: 'Get ready to tap!', vi: 'Chuẩn bị gõ nào!'},
  tapAlongGoodTry: {en: 'Good try!', vi: 'Cố lên nào!'},
  freePlayWelcome: {
    en: 'Play any key, and your friends will sing!',
    vi: 'Con đàn phím nào cũng được, các bạn sẽ hát theo!',
  },
} as const satisfies NarrationLines;
