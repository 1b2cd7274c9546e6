import { z } from 'zod/v3';

export const LOGIN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE),
});

export const codeFormSchema = z.object({
  code: z.string().length(LOGIN_CODE_LENGTH, 'Enter all six digits'),
});

/** Returns the code after an edit that changed the field from `previousCode` to `text`. */
export function parseLoginCode(text: string, previousCode: string): string {
  const isExtraKeystroke =
    previousCode.length === LOGIN_CODE_LENGTH && text.slice(0, -1) === previousCode;
  if (isExtraKeystroke) return previousCode;

  // NFKC maps full-width digits to ASCII.
  const normalizedText = text.normalize('NFKC');
  // A paste can follow typed digits, or include the sentence around the code.
  const [completeCode] = /\d{3}\D?\d{3}(?!\d)/.exec(normalizedText) ?? [];
  return (completeCode ?? normalizedText).replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}
