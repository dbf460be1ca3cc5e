import {SONGS} from '../songs';
import type {LegalDocument} from './legalDocument';
import {LIBRARIES, LICENSE_NOTICES} from './libraries';

export const CREDITS: LegalDocument = {
  summary: {
    en: 'Solfari is built on music, sounds, letters and code that others have shared. Thank you.',
    vi: 'Solfari được làm nên từ âm nhạc, âm thanh, phông chữ và mã nguồn mà nhiều người đã chia sẻ. Xin cảm ơn.',
  },
  clauses: [
    {
      heading: {en: 'The piano', vi: 'Tiếng đàn'},
      paragraphs: [
        {
          en: 'Salamander Grand Piano V3 by Alexander Holm, licensed under CC BY 3.0 (creativecommons.org/licenses/by/3.0). Modified: the recordings were trimmed, reduced to one channel, levelled, resampled and re-encoded.',
          vi: 'Salamander Grand Piano V3 của Alexander Holm, theo giấy phép CC BY 3.0 (creativecommons.org/licenses/by/3.0). Có chỉnh sửa: các bản thu đã được cắt ngắn, chuyển về một kênh, cân âm lượng, lấy mẫu lại và mã hóa lại.',
        },
      ],
    },
    {
      heading: {en: 'The voices', vi: 'Giọng đọc'},
      paragraphs: [
        {
          en: 'The voices are synthesised. English is made with Festival and its CMU ARCTIC slt HTS voice (Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology). Vietnamese is read by your device’s offline voice if it has one, and is otherwise made with eSpeak NG.',
          vi: 'Giọng đọc do máy tổng hợp. Tiếng Anh được tạo bằng Festival với giọng CMU ARCTIC slt HTS (Đại học Carnegie Mellon, Viện Công nghệ Nagoya và Viện Công nghệ Tokyo). Tiếng Việt dùng giọng đọc ngoại tuyến của máy nếu có; nếu không thì dùng giọng tạo bằng eSpeak NG.',
        },
      ],
    },
    {
      heading: {en: 'Fonts', vi: 'Phông chữ'},
      paragraphs: [
        {
          en: 'All are licensed under the SIL Open Font License 1.1 (openfontlicense.org). The music symbols are drawn from Bravura.',
          vi: 'Tất cả đều theo giấy phép SIL Open Font License 1.1 (openfontlicense.org). Các ký hiệu âm nhạc lấy từ Bravura.',
        },
        'Baloo 2: Copyright 2019 The Baloo 2 Project Authors.',
        'Quicksand: Copyright 2011 The Quicksand Project Authors, with Reserved Font Name “Quicksand”.',
        'Bravura: Copyright © 2019, Steinberg Media Technologies GmbH, with Reserved Font Name “Bravura”.',
      ],
    },
    {
      heading: {en: 'Songs', vi: 'Bài hát'},
      paragraphs: [
        {
          en: 'The melodies are traditional or in the public domain. Their fingerings and left-hand parts were made for Solfari.',
          vi: 'Các giai điệu là dân ca hoặc đã thuộc về công chúng. Số ngón và phần tay trái được soạn riêng cho Solfari.',
        },
        {
          en: SONGS.map(({title, origin}) => `${title.en} · ${origin.en}`).join(
            '\n',
          ),
          vi: SONGS.map(({title, origin}) => `${title.vi} · ${origin.vi}`).join(
            '\n',
          ),
        },
      ],
    },
    {
      heading: {en: 'Open-source libraries', vi: 'Thư viện mã nguồn mở'},
      paragraphs: [
        LIBRARIES.map(
          ([name, license, holder]) => `${name} · ${license} · © ${holder}`,
        ).join('\n'),
      ],
    },
    {
      heading: {en: 'Licence texts', vi: 'Nội dung giấy phép (tiếng Anh)'},
      paragraphs: LICENSE_NOTICES,
    },
  ],
};
