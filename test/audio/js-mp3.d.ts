declare module 'js-mp3' {
  interface Decoder {
    readonly sampleRate: number;
    /** Returns interleaved 16-bit stereo, also for a mono file. */
    decode(): ArrayBuffer;
  }

  export function newDecoder(mp3: ArrayBuffer): Decoder | null;
}
