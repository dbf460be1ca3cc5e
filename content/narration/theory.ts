import type {NarrationLines} from './narrationLine';

/** One line for each theory page, in course order. */
export const THEORY_LINES = {
  theoryPosture: {
    en: 'Sit tall like Do the Bear. Rest your feet, and keep your arms level with the keys.',
    vi: 'Con ngồi thẳng lưng giống Gấu Đô nhé. Chân đặt thật vững, tay ngang với phím đàn.',
  },
  theoryFingerNumbers: {
    en: 'Make your hand round, as if it holds a berry. Start at your thumb and count: one, two, three, four, five!',
    vi: 'Con khum tròn bàn tay như đang giữ một quả dâu nhé. Mình đếm từ ngón cái nào: một, hai, ba, bốn, năm!',
  },
  theoryFindC: {
    en: 'Find the two black keys in the middle of the piano. Middle C is the white key just to their left.',
    vi: 'Con tìm hai phím đen ở giữa đàn nhé. Phím trắng ngay bên trái là Đô giữa.',
  },
  theoryQuarterAndHalf: {
    en: 'Middle C sits on its own little line. Count one for a filled note, and one, two for a hollow note.',
    vi: 'Nốt Đô giữa nằm trên một dòng kẻ ngắn. Nốt đen con đếm một, nốt trắng con đếm một, hai.',
  },
  theoryNoteD: {
    en: 'Re the Fox lives on D, between the two black keys. Play D with finger two.',
    vi: 'Cáo Rê sống ở phím Rê, giữa hai phím đen. Con đàn nốt Rê bằng ngón số hai nhé!',
  },
  theoryNoteE: {
    en: 'Mi the Cat lives on E, just right of the two black keys. Play E with finger three.',
    vi: 'Mèo Mi sống ở phím Mi, ngay bên phải hai phím đen. Con đàn nốt Mi bằng ngón số ba nhé!',
  },
  theoryWholeNote: {
    en: 'This round note is a whole note. Hold the key and count: one, two, three, four.',
    vi: 'Nốt tròn xoe này là nốt tròn. Con giữ phím và đếm: một, hai, ba, bốn.',
  },
  theoryFiveFriends: {
    en: 'Five friends live side by side: C, D, E, F and G. Each friend gets one finger.',
    vi: 'Năm bạn Đô, Rê, Mi, Fa, Sol ở sát cạnh nhau. Mỗi ngón tay của con chơi với một bạn nhé!',
  },
  theoryTrebleStaff: {
    en: 'Notes climb the staff like a ladder, higher and higher. The treble clef curls around the G line.',
    vi: 'Các nốt leo khuông nhạc như leo thang, càng lên càng cao. Khóa Sol cuộn tròn quanh dòng kẻ của nốt Sol.',
  },
  theoryStepAndSkip: {
    en: 'To step, go to the very next key. To skip, jump over one key!',
    vi: 'Đi liền bậc là sang phím ngay bên cạnh. Nhảy cách bậc là nhảy qua một phím!',
  },
  theoryNoteG: {
    en: 'Sol the Turtle lives on G, on the second line. Play G with your little finger, number five.',
    vi: 'Rùa Sol sống ở nốt Sol, trên dòng kẻ thứ hai. Con đàn nốt Sol bằng ngón út, ngón số năm nhé!',
  },
  theoryLeftHand: {
    en: 'Wave hello with your left hand! Both thumbs are number one, and both little fingers are number five.',
    vi: 'Con vẫy tay trái chào nào! Hai ngón cái đều là số một, hai ngón út đều là số năm.',
  },
  theoryLowC: {
    en: 'Walk left from middle C to the next two black keys. Put your left little finger on low C.',
    vi: 'Từ Đô giữa, con đi sang trái tới hai phím đen tiếp theo. Con đặt ngón út tay trái lên phím Đô trầm nhé!',
  },
  theoryBassClef: {
    en: 'The bass clef shows the low notes for your left hand. Its two dots hug the F line.',
    vi: 'Khóa Fa ghi các nốt trầm cho tay trái. Hai dấu chấm ôm lấy dòng kẻ của nốt Fa.',
  },
  theoryTakeTurns: {
    en: 'Your hands take turns, like passing a berry. The top notes are for your right hand, the bottom notes for your left.',
    vi: 'Hai tay thay nhau đàn, như chuyền một quả dâu. Khuông trên là của tay phải, khuông dưới là của tay trái.',
  },
  theoryLowFAndG: {
    en: 'Your left hand has two new friends. Finger two plays F, and your thumb plays G.',
    vi: 'Tay trái có thêm hai bạn mới. Ngón số hai đàn nốt Fa, ngón cái đàn nốt Sol.',
  },
  theoryEndTogether: {
    en: 'The last two notes stand one above the other. Play them with both hands at the same time!',
    vi: 'Hai nốt cuối đứng thẳng hàng, nốt trên nốt dưới. Con đàn bằng cả hai tay cùng một lúc nhé!',
  },
  theoryTwoThumbs: {
    en: 'Put both thumbs on middle C. Finger two of your left hand plays B, right next door.',
    vi: 'Con đặt cả hai ngón cái lên phím Đô giữa. Ngón số hai tay trái đàn nốt Si ở ngay bên cạnh.',
  },
  theoryGrandStaff: {
    en: 'High notes sit up in the branches, and low notes down by the roots. Middle C is right between them.',
    vi: 'Nốt cao ở trên cành cây, nốt trầm ở dưới gốc cây. Đô giữa nằm ngay chính giữa.',
  },
  theoryQuarterRest: {
    en: 'This squiggle is a rest. Lift your finger and stay quiet for one beat.',
    vi: 'Dấu ngoằn ngoèo này là dấu lặng đen. Con nhấc ngón tay lên và im lặng một phách nhé!',
  },
  theoryLowA: {
    en: 'La the Elephant sits on the top line of the bass staff. Play low A with finger three of your left hand.',
    vi: 'Voi La ngồi trên dòng kẻ trên cùng của khuông khóa Fa. Con đàn nốt La trầm bằng ngón số ba tay trái nhé!',
  },
  theoryHalfRest: {
    en: 'This little hat is a half rest. Stay quiet and count: one, two.',
    vi: 'Chiếc mũ nhỏ này là dấu lặng trắng. Con im lặng và đếm thầm: một, hai.',
  },
  theoryThreeBeats: {
    en: 'One big leaf, then two small leaves. Sway and count: one, two, three!',
    vi: 'Một chiếc lá to, rồi hai chiếc lá nhỏ. Con đung đưa và đếm nào: một, hai, ba!',
  },
  theoryDottedHalf: {
    en: 'The dot makes this hollow note longer. Hold it for three leaves: one, two, three.',
    vi: 'Dấu chấm làm nốt trắng dài thêm. Con giữ phím suốt ba chiếc lá nhé: một, hai, ba.',
  },
  theoryPickup: {
    en: 'Re the Fox takes a little step before the gate. Some tunes start that way too: three, one, two, three!',
    vi: 'Cáo Rê bước một bước lấy đà trước cổng. Có bài nhạc cũng bắt đầu như thế: ba, một, hai, ba!',
  },
  theoryOpenHand: {
    en: 'Open your hand a little, and leave E free. Now finger three is on F, and finger five can reach A.',
    vi: 'Con mở bàn tay ra một chút, để trống phím Mi. Ngón số ba đặt lên phím Fa, ngón số năm vươn tới phím La.',
  },
  theoryNoteA: {
    en: 'La the Elephant lives on A, one step above G. Look for it in the second space.',
    vi: 'Voi La sống ở nốt La, cao hơn nốt Sol một bậc. Nốt La nằm ở khe thứ hai.',
  },
  theoryHandHop: {
    en: 'Long notes give you time to move. Let your fingers hop to their new keys.',
    vi: 'Gặp nốt dài, con có thời gian để chuyển tay. Con cho các ngón nhảy sang phím mới nhé!',
  },
  theoryStackedNotes: {
    en: 'When one note stands above another, they light up together. Press both keys at once!',
    vi: 'Hai nốt đứng thẳng hàng sẽ cùng sáng lên. Con nhấn hai phím cùng một lúc nhé!',
  },
  theoryHoldAndWalk: {
    en: 'Your left hand holds its key, as still as a lantern. Your right hand keeps on walking.',
    vi: 'Tay trái giữ yên phím như đang cầm đèn lồng. Còn tay phải cứ bước đi tiếp.',
  },
  theoryHomeAndBridge: {
    en: 'Your left little finger is at home on C. Your thumb visits the bridge on G.',
    vi: 'Ngón út tay trái ở nhà, trên phím Đô. Ngón cái ra chơi cây cầu, trên phím Sol.',
  },
  theoryBassDAndF: {
    en: 'Your left hand lights two more lanterns. Finger four holds D, and finger two holds F.',
    vi: 'Tay trái thắp thêm hai chiếc đèn lồng. Ngón số bốn giữ phím Rê, ngón số hai giữ phím Fa.',
  },
  theoryTwoBassNotes: {
    en: 'Now your left hand plays two notes in each bar. Hold each one for two beats.',
    vi: 'Bây giờ tay trái đàn hai nốt trong mỗi ô nhịp. Mỗi nốt con giữ hai phách nhé!',
  },
  theoryRunningSteps: {
    en: 'One walking step takes as long as two little kitten steps. Say it with me: walk, running!',
    vi: 'Một bước đi dài bằng hai bước chạy của mèo con. Con nói theo nào: đi, chạy chạy!',
  },
  theoryBeam: {
    en: 'Two eighth notes hold hands with a beam. They are quick, and they share one beat.',
    vi: 'Hai nốt móc đơn nắm tay nhau bằng một vạch ngang. Hai bạn chạy nhanh và chung nhau một phách.',
  },
  theoryTwoBeats: {
    en: 'The drum goes strong, weak, strong, weak. March and count: one, two, one, two!',
    vi: 'Tiếng trống vang lên: mạnh, nhẹ, mạnh, nhẹ. Con bước đều và đếm nào: một, hai, một, hai!',
  },
  theoryDrumsticks: {
    en: 'Your left little finger and thumb are two drumsticks. Press them down together: boom!',
    vi: 'Ngón út và ngón cái tay trái là đôi dùi trống. Con nhấn hai ngón cùng lúc nào: tùng!',
  },
  theoryFifth: {
    en: 'Count the keys from C to G: one, two, three, four, five. That is a fifth!',
    vi: 'Con đếm các phím từ Đô đến Sol nhé: một, hai, ba, bốn, năm. Đó là quãng năm!',
  },
  theoryFiveLanterns: {
    en: 'Five lanterns shine on C, D, F, G and A. Your right hand plays festival tunes with these five notes.',
    vi: 'Năm chiếc đèn lồng sáng trên Đô, Rê, Fa, Sol, La. Tay phải dùng năm nốt này để đàn những điệu nhạc ngày hội.',
  },
  theoryFifthOnD: {
    en: 'Slide your left hand one key to the right. Now your drumsticks play D and A.',
    vi: 'Con dịch tay trái sang phải một phím. Bây giờ đôi dùi trống gõ nốt Rê và nốt La.',
  },
  theoryFindG: {
    en: 'Find the three black keys. G is the white key between the first two.',
    vi: 'Con tìm nhóm ba phím đen nhé. Sol là phím trắng nằm giữa hai phím đen đầu tiên.',
  },
  theoryHopToG: {
    en: 'Fa the Frog hops from C to G. Hop your right thumb to G too!',
    vi: 'Ếch Fa nhảy từ Đô sang Sol. Con cũng cho ngón cái tay phải nhảy sang phím Sol nhé!',
  },
  theoryHighNotes: {
    en: 'B sits on the middle line. Step up to high C, and up again to high D.',
    vi: 'Nốt Si nằm trên dòng kẻ giữa. Bước lên là Đô cao, bước lên nữa là Rê cao.',
  },
  theoryLeftHandOnG: {
    en: 'Your left hand has a new home too. Put its little finger on low G, and its thumb on D.',
    vi: 'Tay trái cũng có nhà mới. Con đặt ngón út lên phím Sol trầm, ngón cái lên phím Rê nhé!',
  },
  theoryFifthOnG: {
    en: 'Your left hand presses G and D together. Your right hand plays the tune above them.',
    vi: 'Tay trái nhấn Sol và Rê cùng lúc. Tay phải đàn giai điệu ở phía trên.',
  },
  theorySharp: {
    en: 'This sign is a sharp. Hop right from F onto the black key: that is F sharp!',
    vi: 'Đây là dấu thăng. Từ phím Fa, con nhảy sang phím đen bên phải: đó là Fa thăng!',
  },
  theoryFlat: {
    en: 'This sign is a flat. Hop left from B onto the black key: that is B flat!',
    vi: 'Đây là dấu giáng. Từ phím Si, con nhảy sang phím đen bên trái: đó là Si giáng!',
  },
  theorySlideForward: {
    en: 'Move both hands to D, and slide them forward. Keep finger three round on the black key.',
    vi: 'Con chuyển hai tay sang Rê rồi đưa tay vào trong một chút. Ngón số ba vẫn khum tròn trên phím đen nhé!',
  },
  theoryChord: {
    en: 'Three frogs sing C, E and G at the same time. Together they make a chord!',
    vi: 'Ba chú ếch hát Đô, Mi, Sol cùng một lúc. Thế là thành một hợp âm!',
  },
  theoryChordFingers: {
    en: 'Use left fingers five, three and one. Let them land together, like a frog on a lily pad.',
    vi: 'Con dùng ngón số năm, số ba và số một của tay trái. Ba ngón cùng đáp xuống, như ếch đáp lên lá sen.',
  },
  theoryTuneOverChord: {
    en: 'Your left hand holds the chord, like a lily pad. Your right hand sings on top of it.',
    vi: 'Tay trái giữ hợp âm như chiếc lá sen. Tay phải cất tiếng hát ở phía trên.',
  },
  theoryChordV7: {
    en: 'Keep your thumb on G, slide finger five down to B, and add finger two on F. That is the G seven chord!',
    vi: 'Ngón cái ở yên phím Sol, ngón số năm dịch xuống phím Si, ngón số hai nhấn phím Fa. Đó là hợp âm Sol bảy!',
  },
  theorySailHome: {
    en: 'The C chord is home. The G seven chord sails away, and then we come home again.',
    vi: 'Hợp âm Đô là bến nhà. Hợp âm Sol bảy đưa thuyền ra khơi, rồi mình lại về bến.',
  },
  theoryMatchChords: {
    en: 'C, E and G like the C chord. D and F like the G seven chord.',
    vi: 'Đô, Mi, Sol thích đi với hợp âm Đô. Còn Rê và Fa thích đi với hợp âm Sol bảy.',
  },
  theoryLongAndShort: {
    en: 'Here comes a long wave, and then a little splash. Play them the same way: long, short!',
    vi: 'Một con sóng dài, rồi một bọt sóng nhỏ. Con cũng đàn như thế nhé: dài, ngắn!',
  },
  theoryDot: {
    en: 'The dot makes a note longer by half. One beat grows into one beat and a half.',
    vi: 'Dấu chấm dôi làm nốt dài thêm một nửa. Một phách trở thành một phách rưỡi.',
  },
  theoryClapLongShort: {
    en: 'The beat stays steady. Clap with Sol the Turtle: long, short, long, short!',
    vi: 'Phách vẫn gõ thật đều. Con vỗ tay cùng Rùa Sol nào: dài, ngắn, dài, ngắn!',
  },
  theoryWavesOverChord: {
    en: 'Your left hand holds the chord, calm as the sea. Your right hand plays the long and short waves.',
    vi: 'Tay trái giữ hợp âm, êm như mặt biển. Tay phải đàn sóng dài, sóng ngắn.',
  },
  theoryChordIV: {
    en: 'Keep finger five on C, put finger two on F, and reach your thumb up to A. That is the F chord!',
    vi: 'Ngón số năm ở yên phím Đô, ngón số hai nhấn phím Fa, ngón cái vươn tới phím La. Đó là hợp âm Fa!',
  },
  theoryThreeShells: {
    en: 'Now you know three chords: C, F and G seven. Each one has its own shape.',
    vi: 'Con đã biết ba hợp âm rồi: Đô, Fa và Sol bảy. Mỗi hợp âm có một thế bấm riêng.',
  },
  theoryRoundTrip: {
    en: 'Start at the C chord, and sail to F, then to G seven. Then sail back home to C!',
    vi: 'Từ hợp âm Đô, mình đi thuyền tới Fa, rồi tới Sol bảy. Sau đó mình lại về nhà Đô!',
  },
  theoryScale: {
    en: 'Climb eight steps, from C all the way up to high C. That is a scale!',
    vi: 'Con leo tám bậc, từ Đô lên tới Đô cao. Đó gọi là gam!',
  },
  theoryThumbUnder: {
    en: 'Going up, play one, two, three. Then tuck your thumb under, through the tunnel, to F.',
    vi: 'Khi đi lên, con đàn ngón một, hai, ba. Rồi con luồn ngón cái qua đường hầm tới phím Fa nhé!',
  },
  theoryFingerOver: {
    en: 'Going down, play until your thumb is on F. Then finger three crosses over, like a bridge, to E.',
    vi: 'Khi đi xuống, con đàn tới ngón cái ở phím Fa. Rồi con vắt ngón số ba qua như cây cầu, tới phím Mi nhé!',
  },
  theoryScaleOverChords: {
    en: 'Your right hand climbs the scale. Your left hand holds the chords, as steady as a mountain.',
    vi: 'Tay phải leo từng bậc của gam. Tay trái giữ hợp âm, vững như ngọn núi.',
  },
  theoryKeySignature: {
    en: 'Look at the sharp by the gate. It turns every F in the tune into F sharp.',
    vi: 'Con nhìn dấu thăng ở ngay cổng nhé. Nó biến mọi nốt Fa trong bài thành Fa thăng.',
  },
  theoryChordsInG: {
    en: 'Your three chord shapes move up to G. Watch for the black key, F sharp!',
    vi: 'Ba thế bấm hợp âm quen thuộc chuyển lên nhà Sol. Con nhớ phím đen Fa thăng nhé!',
  },
  theoryScaleInG: {
    en: 'Climb from G up to high G. Tuck your thumb under to C, and step on F sharp near the top.',
    vi: 'Con leo từ Sol lên Sol cao nhé. Luồn ngón cái tới phím Đô, gần tới đỉnh thì bước lên Fa thăng.',
  },
  theoryChordIVInG: {
    en: 'Keep finger five on G. Put finger two on C, and reach your thumb up to E.',
    vi: 'Ngón số năm ở yên phím Sol. Con đặt ngón số hai lên phím Đô, và vươn ngón cái tới phím Mi nhé!',
  },
  theoryMajorAndMinor: {
    en: 'Major chords sound bright, like a mountain in the sun. Minor chords sound a little sad, like a mountain in the mist.',
    vi: 'Hợp âm trưởng tươi sáng như núi trong nắng. Hợp âm thứ hơi buồn, như núi trong sương.',
  },
  theoryHandsOnA: {
    en: 'Both hands visit La the Elephant. Put your left little finger on low A, and your right thumb on the next A.',
    vi: 'Hai tay cùng tới thăm Voi La. Ngón út tay trái đặt lên La trầm, ngón cái tay phải đặt lên phím La tiếp theo.',
  },
  theoryGSharp: {
    en: 'G sharp is the black key that leans toward A. Slide left finger five onto it, with finger two on D and your thumb on E.',
    vi: 'Sol thăng là phím đen luôn muốn về với La. Con dịch ngón số năm tay trái lên đó, ngón số hai nhấn phím Rê, ngón cái nhấn phím Mi nhé!',
  },
  theoryMinorChordIV: {
    en: 'Keep finger five on A. Put finger two on D, and reach your thumb up to F.',
    vi: 'Ngón số năm ở yên phím La. Con đặt ngón số hai lên phím Rê, và vươn ngón cái tới phím Fa nhé!',
  },
  theoryMinorScale: {
    en: 'Climb the white keys from A up to high A. Tuck your thumb under to D.',
    vi: 'Con leo các phím trắng từ La lên La cao. Nhớ luồn ngón cái tới phím Rê nhé!',
  },
  theoryDSharp: {
    en: 'D sharp is the black key just left of E. Rock between them with fingers five and four.',
    vi: 'Rê thăng là phím đen ngay bên trái phím Mi. Con đàn qua lại bằng ngón số năm và số bốn nhé!',
  },
  theoryBrokenChord: {
    en: 'The stack of stars opens into a row. Play the notes one at a time: that is a broken chord.',
    vi: 'Những ngôi sao xếp chồng nay trải ra thành một hàng. Con đàn lần lượt từng nốt: đó là hợp âm rải.',
  },
  theoryBrokenFingers: {
    en: 'Keep your left hand in its chord shape. Play finger five, then three, then one.',
    vi: 'Con giữ nguyên thế bấm hợp âm ở tay trái. Rồi đàn ngón số năm, số ba, số một nhé!',
  },
  theoryTuneOverStars: {
    en: 'Let your right hand shine like the moon. Your left hand twinkles softly below.',
    vi: 'Tay phải tỏa sáng như vầng trăng. Tay trái lấp lánh nhè nhẹ ở bên dưới.',
  },
  theoryBrokenInNewKeys: {
    en: 'Broken chords can start on G, or on A. Your fingers still go five, three, one.',
    vi: 'Hợp âm rải cũng có thể bắt đầu từ Sol hoặc từ La. Con vẫn đàn ngón năm, ba, một nhé!',
  },
  theoryOomPahPah: {
    en: 'One big moon, then two little stars. That is a waltz: oom, pah, pah!',
    vi: 'Một vầng trăng to, rồi hai ngôi sao nhỏ. Đó là điệu van: bùm, chát, chát!',
  },
  theoryWaltzFingers: {
    en: 'Play left finger five alone. Then play fingers three and one together, two times.',
    vi: 'Ngón số năm tay trái đàn một mình. Rồi ngón số ba và số một cùng nhấn hai lần.',
  },
  theoryWaltzDance: {
    en: 'Si the Owl takes one big step and two tiptoe steps. Dance along: one, two, three!',
    vi: 'Cú Si bước một bước dài, rồi nhón chân hai bước. Con nhảy theo nào: một, hai, ba!',
  },
  theoryWaltzInNewKeys: {
    en: 'The waltz can start on G, or on A. It still goes oom, pah, pah!',
    vi: 'Điệu van cũng có thể bắt đầu từ Sol hoặc từ La. Mình vẫn đàn bùm, chát, chát nhé!',
  },
  theoryAlberti: {
    en: 'The firefly flies low, high, middle, high. Follow it with left fingers five, one, three, one.',
    vi: 'Đom đóm bay thấp, cao, giữa, cao. Con bay theo bằng ngón năm, một, ba, một của tay trái nhé!',
  },
  theoryFourPatterns: {
    en: 'You can play one chord in four ways. All together, in a row, as a waltz, or like a firefly!',
    vi: 'Một hợp âm có tới bốn cách đàn. Nhấn cùng lúc, rải từng nốt, theo điệu van, hay bay như đom đóm!',
  },
  theoryConcert: {
    en: 'All your friends are here for your concert. Sit tall, take a breath, play, and take a bow!',
    vi: 'Các bạn đã đến xem con biểu diễn rồi. Con ngồi thẳng, hít một hơi, đàn, rồi cúi chào nhé!',
  },
} as const satisfies NarrationLines;
