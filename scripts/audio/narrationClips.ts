import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getNarrationClipId} from '../../content/clipIds';
import {NARRATION_LINES} from '../../content/narration';
import {LANGUAGES, type Language} from '../../domain/language';
import {CLIP_LOUDNESS_LUFS, type Clip, type Encoding} from './clip';
import {respellText} from './pronunciation';
import {decodeFile, runTool} from './systemTools';

const ENCODING: Encoding = {
  sampleRate: 22_050,
  kilobitsPerSecond: 32,
  loudnessLufs: CLIP_LOUDNESS_LUFS,
};

/** Each command reads text from stdin and takes the path of a WAV file as its last argument. */
const SYNTHESIZERS: Record<
  Language,
  {command: string; options: readonly string[]}
> = {
  en: {
    command: 'text2wave',
    options: [
      '-eval',
      `(begin (voice_cmu_us_slt_arctic_hts) (set! hts_engine_params (cons '("-r" 0.88) hts_engine_params)))`,
      '-o',
    ],
  },
  vi: {
    command: 'espeak-ng',
    options: ['-v', 'vi+f3', '-s', '135', '-a', '70', '--stdin', '-w'],
  },
};

const TRIM_LEADING_SILENCE =
  'silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.05';
const SPEECH_FILTERS = [
  'highpass=f=80',
  TRIM_LEADING_SILENCE,
  'areverse',
  TRIM_LEADING_SILENCE,
  'areverse',
];

async function synthesizeSpeech(
  text: string,
  language: Language,
): Promise<Float32Array> {
  const {command, options} = SYNTHESIZERS[language];
  const directory = await mkdtemp(path.join(tmpdir(), 'solfari-speech-'));
  try {
    const wavPath = path.join(directory, 'speech.wav');
    await runTool(command, [...options, wavPath], text);
    return await decodeFile(wavPath, SPEECH_FILTERS);
  } finally {
    await rm(directory, {recursive: true});
  }
}

function listLines() {
  return LANGUAGES.flatMap(language =>
    Object.entries(NARRATION_LINES).map(([lineId, texts]) => ({
      id: getNarrationClipId(lineId, language),
      language,
      text: texts[language],
    })),
  );
}

export function listNarrationClips(): Clip[] {
  return listLines().map(({id, language, text}) => {
    const spokenText = respellText(text, language);
    return {
      id,
      source: text,
      recipe: [spokenText, SYNTHESIZERS[language], SPEECH_FILTERS],
      encoding: ENCODING,
      renderSamples: () => synthesizeSpeech(spokenText, language),
    };
  });
}

/** Returns the CSV of lines for a voice actor. The byte order mark makes spreadsheets read it as UTF-8. */
export function formatNarrationScript(): string {
  const rows = listLines().map(
    ({id, language, text}) =>
      `${id}.mp3,${language},"${text.replaceAll('"', '""')}"\n`,
  );
  return `\uFEFFfile,language,text\n${rows.join('')}`;
}
