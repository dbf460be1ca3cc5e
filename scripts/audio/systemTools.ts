import {execFile} from 'node:child_process';
import {SAMPLE_RATE, convertToSampleCount, type Encoding} from './clip';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const FFMPEG_OPTIONS = ['-hide_banner', '-nostats', '-nostdin'];
const PCM_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE}`];
/** About -1.5 dBFS, which leaves room for the overshoot of MP3 decoding. */
const PEAK_LIMIT = 0.84;
/** R 128 measures in blocks of 400 ms, so a shorter sound is padded. */
const MIN_MEASURED_SECONDS = 0.5;

export function runTool(
  command: string,
  commandArguments: readonly string[],
  input?: Uint8Array | string,
): Promise<{stdout: Buffer; stderr: Buffer}> {
  return new Promise((resolve, reject) => {
    const options = {encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES} as const;
    const child = execFile(
      command,
      commandArguments,
      options,
      (cause, stdout, stderr) => {
        if (cause) {
          reject(
            new Error(
              `${command} failed; docs/audio.md lists the required tools`,
              {cause},
            ),
          );
        } else {
          resolve({stdout, stderr});
        }
      },
    );
    // A tool that exits early breaks the pipe, and its exit status is reported above.
    child.stdin?.on('error', () => {}).end(input);
  });
}

/** Returns the audio file at `filePath` as mono PCM, after the ffmpeg `filters`. */
export async function decodeFile(
  filePath: string,
  filters: readonly string[],
): Promise<Float32Array> {
  const {stdout} = await runTool('ffmpeg', [
    ...FFMPEG_OPTIONS,
    '-i',
    filePath,
    '-af',
    filters.join(','),
    ...PCM_FORMAT,
    '-',
  ]);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

function runFfmpegOnSamples(
  samples: Float32Array,
  outputArguments: readonly string[],
) {
  const bytes = new Uint8Array(
    samples.buffer,
    samples.byteOffset,
    samples.byteLength,
  );
  return runTool(
    'ffmpeg',
    [...FFMPEG_OPTIONS, ...PCM_FORMAT, '-i', '-', ...outputArguments],
    bytes,
  );
}

async function measureLoudnessLufs(samples: Float32Array): Promise<number> {
  const filter = `apad=whole_dur=${MIN_MEASURED_SECONDS},ebur128=framelog=verbose`;
  const {stderr} = await runFfmpegOnSamples(samples, [
    '-af',
    filter,
    '-f',
    'null',
    '-',
  ]);
  const loudnessText = /I:\s+(-?[\d.]+) LUFS/.exec(stderr.toString())?.[1];
  if (loudnessText === undefined) {
    throw new Error(`ffmpeg reported no loudness: ${stderr}`);
  }
  return Number(loudnessText);
}

/** Writes `samples` as an MP3 file at the encoding's loudness, without shifting them in time. */
export async function encodeMp3(
  samples: Float32Array,
  encoding: Encoding,
  filePath: string,
): Promise<void> {
  const {loudnessLufs, measuredSeconds = Infinity} = encoding;
  const measuredSamples = samples.subarray(
    0,
    convertToSampleCount(measuredSeconds),
  );
  const gainDb = loudnessLufs - (await measureLoudnessLufs(measuredSamples));
  const filters = [
    `volume=${gainDb.toFixed(1)}dB`,
    `aresample=${encoding.sampleRate}`,
    `alimiter=limit=${PEAK_LIMIT}:level=false:latency=true`,
  ];
  await runFfmpegOnSamples(samples, [
    ...['-af', filters.join(',')],
    ...[
      '-c:a',
      'libmp3lame',
      '-abr',
      '1',
      '-b:a',
      `${encoding.kilobitsPerSecond}k`,
    ],
    ...['-id3v2_version', '0', '-bitexact', filePath],
  ]);
}
