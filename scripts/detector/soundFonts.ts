/** Renders single notes of Debian's SoundFonts with FluidSynth, and plays them as instruments. */
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {playRecording, type Instrument} from '../../test/audio/instrument';
import {trimToOnset} from '../../test/audio/signal';
import {getCachedFile, readRecording} from './sources';

const KEYS = Array.from({length: 37}, (_, index) => 30 + 2 * index);
const VELOCITIES = [40, 65, 90, 115];
const NOTE_SECONDS = 3;
/** One second after each note lets its release end. */
const SLOT_SECONDS = NOTE_SECONDS + 1;

const STRIKES = KEYS.flatMap(pitch =>
  VELOCITIES.map(velocity => ({pitch, velocity})),
);

/** A format 0 file with one tick a beat, which at the default tempo is two ticks a second. */
function createMidiFile(program: number): Buffer {
  const track = Buffer.from([
    ...[0, 0xc0, program],
    ...STRIKES.flatMap(({pitch, velocity}) => [
      ...[0, 0x90, pitch, velocity],
      ...[2 * NOTE_SECONDS, 0x80, pitch, 0],
      ...[2 * (SLOT_SECONDS - NOTE_SECONDS), 0xb0, 120, 0],
    ]),
    ...[0, 0xff, 0x2f, 0],
  ]);
  const header = Buffer.from('MThd\0\0\0\x06\0\0\0\x01\0\x01MTrk\0\0\0\0');
  header.writeUInt32BE(track.length, header.length - 4);
  return Buffer.concat([header, track]);
}

/** `program` is a General MIDI program number from 0. */
export function loadSoundFont(fontPath: string, program: number): Instrument {
  const midiPath = getCachedFile(`notes/${program}.mid`, filePath =>
    writeFileSync(filePath, createMidiFile(program)),
  );
  const name = `notes/${path.basename(fontPath)}-${program}.wav`;
  const wavPath = getCachedFile(name, filePath =>
    execFileSync('fluidsynth', [
      ...['-niq', '-R', '0', '-C', '0', '-g', '1', '-r', '32000'],
      ...['-O', 'float', '-F', filePath, fontPath, midiPath],
    ]),
  );
  const {samples, sampleRate} = readRecording(wavPath);
  const recordings = STRIKES.map((strike, index) => {
    const start = index * SLOT_SECONDS * sampleRate;
    const note = samples.subarray(start, start + NOTE_SECONDS * sampleRate);
    return {...strike, ...trimToOnset({samples: note, sampleRate})};
  });

  return (strike, outputRate) => {
    const measureDistance = ({pitch, velocity}: (typeof STRIKES)[number]) =>
      Math.abs(pitch - strike.pitch) + Math.abs(velocity - strike.velocity);
    const nearest = recordings.reduce((best, recording) =>
      measureDistance(recording) < measureDistance(best) ? recording : best,
    );
    return playRecording(nearest, strike, outputRate);
  };
}
