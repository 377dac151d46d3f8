/** Everything under this path is answered by the dev phone's Node side. */
export const HOST_PATH = '/__phone';

export interface Call {
  phone: string;
  /** New on each page load, which tells the Node side that the app was killed. */
  launch: string;
  now: number;
  storageFull: boolean;
  method: string;
  args: unknown[];
}

export interface Answer {
  result?: unknown;
  error?: string;
}

const LENGTH_BYTES = 4;

/** A message is its JSON's length, the JSON, and then the raw bytes of each `Uint8Array` in it. */
export function pack(message: Call | Answer): Uint8Array<ArrayBuffer> {
  const blobs: { start: number; bytes: Uint8Array }[] = [];
  let end = 0;
  const json = new TextEncoder().encode(
    JSON.stringify(message, (_key, value: unknown) => {
      if (!(value instanceof Uint8Array)) return value;
      const start = end;
      end += value.length;
      blobs.push({ start, bytes: value });
      return { $bytes: [start, end] };
    }),
  );
  const packed = new Uint8Array(LENGTH_BYTES + json.length + end);
  new DataView(packed.buffer).setUint32(0, json.length);
  packed.set(json, LENGTH_BYTES);
  for (const { start, bytes } of blobs) packed.set(bytes, LENGTH_BYTES + json.length + start);
  return packed;
}

export function unpack<Message extends Call | Answer>(packed: ArrayBuffer): Message {
  const jsonLength = new DataView(packed).getUint32(0);
  const json = new TextDecoder().decode(new Uint8Array(packed, LENGTH_BYTES, jsonLength));
  const blobs = new Uint8Array(packed, LENGTH_BYTES + jsonLength);
  if (!json.includes('"$bytes"')) return JSON.parse(json);
  return JSON.parse(json, (_key, value) => (value?.$bytes ? blobs.slice(...value.$bytes) : value));
}
