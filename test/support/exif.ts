export interface Exif {
  /** 1 is upright; 6 and 8 are shown turned by a quarter, with their sides swapped. */
  orientation?: number;
  gps?: { latitude: number; longitude: number };
}

/** Stands in every EXIF block as the camera's make, so that a test can look for surviving metadata. */
export const EXIF_MARK = 'SpecimenCamera';

type Tag = [id: number, type: number, count: number, value: Buffer];
const [ASCII, SHORT, LONG, RATIONAL] = [2, 3, 4, 5];
const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');

const uint = (value: number, bytes: number) => Buffer.from(value.toString(16).padStart(bytes * 2, '0'), 'hex');
const textTag = (id: number, text: string): Tag => [id, ASCII, text.length + 1, Buffer.from(`${text}\0`)];

function angleTag(id: number, degrees: number): Tag {
  const fractions = [Math.round(Math.abs(degrees) * 1e6), 1e6, 0, 1, 0, 1];
  return [id, RATIONAL, 3, Buffer.concat(fractions.map((part) => uint(part, 4)))];
}

/** A value longer than four bytes follows the table, and its entry holds the offset. */
function directory(start: number, tags: Tag[]): Buffer {
  const tableEnd = start + 2 + tags.length * 12 + 4;
  let overflow = Buffer.alloc(0);
  const entries = tags.flatMap(([id, type, count, value]) => {
    const field = value.length > 4 ? uint(tableEnd + overflow.length, 4) : Buffer.concat([value], 4);
    if (value.length > 4) overflow = Buffer.concat([overflow, value, Buffer.alloc(value.length % 2)]);
    return [uint(id, 2), uint(type, 2), uint(count, 4), field];
  });
  return Buffer.concat([uint(tags.length, 2), ...entries, uint(0, 4), overflow]);
}

const gpsTags = ({ latitude, longitude }: NonNullable<Exif['gps']>) => [
  textTag(1, latitude < 0 ? 'S' : 'N'),
  angleTag(2, latitude),
  textTag(3, longitude < 0 ? 'W' : 'E'),
  angleTag(4, longitude),
];

export function withExif(jpeg: Buffer, { orientation = 1, gps }: Exif): Buffer {
  const mainDirectory = (gpsOffset: number) =>
    directory(TIFF_HEADER.length, [
      textTag(0x010f, EXIF_MARK),
      [0x0112, SHORT, 1, uint(orientation, 2)],
      [0x8825, LONG, 1, uint(gpsOffset, 4)],
    ]);
  const gpsOffset = TIFF_HEADER.length + mainDirectory(0).length;
  const gpsDirectory = directory(gpsOffset, gps ? gpsTags(gps) : []);
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), TIFF_HEADER, mainDirectory(gpsOffset), gpsDirectory]);
  return Buffer.concat([jpeg.subarray(0, 2), uint(0xffe1, 2), uint(exif.length + 2, 2), exif, jpeg.subarray(2)]);
}
