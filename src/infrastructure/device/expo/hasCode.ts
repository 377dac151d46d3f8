/** Expo derives a native error's code from the name of its Kotlin or Swift class. */
export const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));
