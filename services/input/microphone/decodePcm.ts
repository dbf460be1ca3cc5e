const INT16_FULL_SCALE = 32768;

/** Decodes base64, little-endian Int16 PCM into samples in [-1, 1). "AEA=" is [0.5]. */
export function decodePcm(pcmBase64: string): Float32Array {
  const bytes = atob(pcmBase64);
  const samples = new Float32Array(bytes.length >> 1);
  for (let index = 0; index < samples.length; index++) {
    const lowByte = bytes.charCodeAt(2 * index);
    const highByte = bytes.charCodeAt(2 * index + 1);
    // Shifting the high byte through bit 31 extends its sign.
    samples[index] = (((highByte << 24) >> 16) | lowByte) / INT16_FULL_SCALE;
  }
  return samples;
}
