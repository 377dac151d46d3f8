import { type Context, use } from 'react';

export function useHosted<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('No OverlayHost is above this component');
  return value;
}
