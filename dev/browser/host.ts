import type { HostMethods } from '@/dev/server/hostedPhone';
import { type Answer, HOST_PATH, pack, unpack } from '@/dev/system/wire';

import { profile } from './profile';

const launch = crypto.randomUUID();

/** DevTools copies a byte-array request body for inspection, but not a Blob. */
const MAX_INLINE_BODY_BYTES = 128_000;

/** One round trip to the Node side. */
export async function callHost<Method extends keyof HostMethods>(
  method: Method,
  ...args: Parameters<HostMethods[Method]>
): Promise<Awaited<ReturnType<HostMethods[Method]>>> {
  const { id: phone, clockOffset, storageFull } = profile.get();
  const bytes = pack({ phone, launch, now: Date.now() + clockOffset, storageFull, method, args });
  const body = bytes.length > MAX_INLINE_BODY_BYTES ? new Blob([bytes]) : bytes;
  const response = await fetch(`${HOST_PATH}/${method}`, { method: 'POST', body });
  if (!response.ok) throw new Error('The dev phone answers only on localhost');
  const { result, error } = unpack<Answer>(await response.arrayBuffer());
  if (error !== undefined) throw new Error(error);
  return result as Awaited<ReturnType<HostMethods[Method]>>;
}

export const packageUrl = (file: string): string => `${HOST_PATH}/${file}`;

/** Loads a large library straight from the Node side on first use, so that it is never bundled. */
export const importPackage = <Module>(file: string): Promise<Module> => import(/* @metro-ignore */ packageUrl(file));
