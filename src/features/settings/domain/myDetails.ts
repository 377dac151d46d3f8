import { z } from 'zod/v3';

import { message, optionalText } from '@/src/shared/fieldRules';

const looksLikeEmail = (text: string) => !text || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text);

export const myDetailsSchema = z.object({
  myName: optionalText(),
  myPhone: optionalText(),
  myEmail: optionalText().refine(looksLikeEmail, message('settings.me.emailInvalid')),
  myAddress: optionalText(),
});
