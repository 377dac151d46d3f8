export interface TestImage {
  width: number;
  height: number;
  format: 'jpeg' | 'png';
  /** Stands for the pixels: it survives every edit, so a test can mark an image and look for the mark. */
  payload: string | Uint8Array;
}

export const JPEG_SIGNATURE = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
export const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const ENDINGS = { jpeg: Buffer.from('ffd9', 'hex'), png: Buffer.from('0000000049454e44ae426082', 'hex') };
const PNG_HEADER_BYTES = 33;
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** A true JPEG or PNG header and ending around the payload. Only the Jest phone can decode it. */
export function makeTestImage(image: Partial<TestImage> = {}): Uint8Array {
  const { width = 800, height = 600, format = 'jpeg', payload = 'pixels' } = image;
  const hex = (value: number, bytes: number) => value.toString(16).padStart(bytes * 2, '0');
  const header =
    format === 'png'
      ? [PNG_SIGNATURE, Buffer.from(`${hex(width, 4)}${hex(height, 4)}080600000000000000`, 'hex')]
      : [JPEG_SIGNATURE, Buffer.from(`ffc0001108${hex(height, 2)}${hex(width, 2)}03012200021101031101`, 'hex')];
  return new Uint8Array(Buffer.concat([...header, Buffer.from(payload), ENDINGS[format]]));
}

/** Reads the header of any JPEG or PNG; all between it and the ending counts as payload. */
export function readTestImage(bytes: Uint8Array): TestImage & { payload: Buffer } {
  const file = Buffer.from(bytes);
  if (file.length >= PNG_HEADER_BYTES && file.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    const payload = file.subarray(PNG_HEADER_BYTES, -ENDINGS.png.length);
    return { format: 'png', width: file.readUInt32BE(16), height: file.readUInt32BE(20), payload };
  }
  const isJpeg = file[0] === 0xff && file[1] === 0xd8;
  for (let at = 2; isJpeg && at + 9 <= file.length && file[at] === 0xff;) {
    const end = at + 2 + file.readUInt16BE(at + 2);
    if (JPEG_FRAME_MARKERS.includes(file[at + 1])) {
      const payload = file.subarray(end, -ENDINGS.jpeg.length);
      return { format: 'jpeg', width: file.readUInt16BE(at + 7), height: file.readUInt16BE(at + 5), payload };
    }
    at = end;
  }
  throw new Error('Could not load the image');
}
