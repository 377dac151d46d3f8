import { integer, text } from 'drizzle-orm/sqlite-core';

/** Typed text. Blank is the empty string, never NULL. */
export const words = () => text().notNull().default('');

export const flag = (initial: boolean) => integer({ mode: 'boolean' }).notNull().default(initial);
