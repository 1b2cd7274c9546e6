/** Every clip and rendered track is mono 16-bit PCM at this rate. */
export const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;
export const WAV_HEADER_BYTES = 44;

/** Returns the canonical header of a WAV file that holds `pcmByteCount` bytes of samples. */
export function createWavHeader(pcmByteCount: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(WAV_HEADER_BYTES));
  view.setUint32(0, 0x52494646); // "RIFF"
  view.setUint32(4, WAV_HEADER_BYTES - 8 + pcmByteCount, true);
  view.setUint32(8, 0x57415645); // "WAVE"
  view.setUint32(12, 0x666d7420); // "fmt "
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  view.setUint32(36, 0x64617461); // "data"
  view.setUint32(40, pcmByteCount, true);
  return new Uint8Array(view.buffer);
}

/** Returns true if `wav` has at least one sample and exactly the canonical header for its size. */
export function isCanonicalWav(wav: Uint8Array): boolean {
  const pcmByteCount = wav.length - WAV_HEADER_BYTES;
  return (
    pcmByteCount > 0 && createWavHeader(pcmByteCount).every((byte, index) => byte === wav[index])
  );
}
