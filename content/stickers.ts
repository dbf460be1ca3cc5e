import {CHARACTER_KEYS, type CharacterKey} from '../domain/characters';
import {LESSONS_PER_LAND, type Sticker} from '../domain/course';
import {getItemAt} from '../domain/getItemAt';
import type {LocalizedText} from '../domain/language';

/** The lessons of a land, counted from 1, that award its character's stickers. */
const UNLOCK_LESSON_NUMBERS = [1, 4, 7, 10, 15, 20, 25, 30];

const FREE_CHARACTER_KEY: CharacterKey = 'do';

/** In unlock order. The picture of sticker N is art/stickers/N.svg. */
const TITLES: Record<CharacterKey, readonly LocalizedText[]> = {
  do: [
    {en: 'Berry Basket', vi: 'Giỏ dâu chín'},
    {en: 'Honey Pot', vi: 'Hũ mật ong'},
    {en: 'Little Pianist', vi: 'Nghệ sĩ nhí'},
    {en: 'Picnic Cake', vi: 'Bánh kem dâu'},
    {en: 'Busy Bee', vi: 'Ong chăm chỉ'},
    {en: 'Happy Gardener', vi: 'Tưới hoa'},
    {en: 'Up, Up, Up!', vi: 'Bóng bay lên!'},
    {en: 'Berry King', vi: 'Vua dâu tây'},
  ],
  re: [
    {en: 'Giant Acorn', vi: 'Hạt sồi khổng lồ'},
    {en: 'Windy Day', vi: 'Thả diều'},
    {en: 'Forest Guitar', vi: 'Đàn ghi-ta'},
    {en: 'Peekaboo!', vi: 'Ú òa!'},
    {en: 'Leaf Painter', vi: 'Họa sĩ lá phong'},
    {en: 'Speedy Scooter', vi: 'Xe trượt vèo vèo'},
    {en: 'Pumpkin Car', vi: 'Xe bí ngô'},
    {en: 'Campfire Treat', vi: 'Lửa trại'},
  ],
  mi: [
    {en: 'Star Lantern', vi: 'Đèn ông sao'},
    {en: 'Mooncake', vi: 'Bánh Trung thu'},
    {en: 'Yummy Noodles', vi: 'Tô phở ngon'},
    {en: 'Fan Dance', vi: 'Múa quạt'},
    {en: 'Ball of Yarn', vi: 'Cuộn len tròn'},
    {en: 'Market Day', vi: 'Gánh hàng ra chợ'},
    {en: 'Golden Gong', vi: 'Chiêng vàng'},
    {en: 'Lion Dance', vi: 'Múa lân'},
  ],
  fa: [
    {en: 'Pond Singer', vi: 'Ca sĩ ao sen'},
    {en: 'Leaf Umbrella', vi: 'Ô lá sen'},
    {en: 'Ducky Float', vi: 'Phao vịt vàng'},
    {en: 'Dragonfly Ride', vi: 'Cưỡi chuồn chuồn'},
    {en: 'Big Bubbles', vi: 'Thổi bong bóng'},
    {en: 'Toot, Toot!', vi: 'Kèn tò te'},
    {en: 'Lotus Surprise', vi: 'Hoa sen nở'},
    {en: 'Xylophone Star', vi: 'Đàn gõ bảy màu'},
  ],
  sol: [
    {en: 'Sail Away', vi: 'Giong buồm'},
    {en: 'Wave Rider', vi: 'Lướt sóng'},
    {en: 'Shiny Pearl', vi: 'Ngọc trai sáng'},
    {en: 'Sandcastle', vi: 'Lâu đài cát'},
    {en: 'Cool Coconut', vi: 'Nước dừa mát'},
    {en: 'Shake, Shake!', vi: 'Lắc xúc xắc'},
    {en: 'Treasure Chest', vi: 'Rương kho báu'},
    {en: 'Whale Friend', vi: 'Bạn cá voi'},
  ],
  la: [
    {en: 'Boom, Boom!', vi: 'Trống tùng tùng'},
    {en: 'Golden Rice', vi: 'Bó lúa vàng'},
    {en: 'Bath Time', vi: 'Tắm mát'},
    {en: 'Tea Party', vi: 'Tiệc trà'},
    {en: 'Mountain Train', vi: 'Tàu lên núi'},
    {en: 'Balloon Trip', vi: 'Khinh khí cầu'},
    {en: 'Rainbow Cloud', vi: 'Mây cầu vồng'},
    {en: 'Mountain Top', vi: 'Lên đỉnh núi'},
  ],
  si: [
    {en: 'Moon Nap', vi: 'Ngủ trên trăng'},
    {en: 'Stargazer', vi: 'Ngắm sao'},
    {en: 'Bedtime Story', vi: 'Truyện cổ tích'},
    {en: 'Firefly Glow', vi: 'Đèn đom đóm'},
    {en: 'Star Wizard', vi: 'Phép màu sao'},
    {en: 'Lullaby Harp', vi: 'Đàn hạc ru'},
    {en: 'Blast Off!', vi: 'Tên lửa bay!'},
    {en: 'Music Champion', vi: 'Cúp âm nhạc'},
  ],
};

export const STICKERS: readonly Sticker[] = CHARACTER_KEYS.flatMap(
  (characterKey, landIndex) =>
    UNLOCK_LESSON_NUMBERS.map((lessonNumber, slotIndex): Sticker => {
      const id = landIndex * UNLOCK_LESSON_NUMBERS.length + slotIndex + 1;
      return {
        id,
        characterKey,
        isFree: characterKey === FREE_CHARACTER_KEY,
        unlockLessonId: landIndex * LESSONS_PER_LAND + lessonNumber,
        titleKey: `titles.sticker${id}`,
        title: getItemAt(TITLES[characterKey], slotIndex),
      };
    }),
);
