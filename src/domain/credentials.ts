import {z} from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const CODE_LENGTH = 8;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters, and not only digits`;

export function buildEmailSchema(
  missingMessage = 'Enter your e-mail address.',
) {
  return z
    .string()
    .trim()
    .min(1, missingMessage)
    .pipe(z.email('Enter the whole address, such as name@example.com.'));
}

export const passwordSchema = z.string().min(1, 'Enter your password.');

/** The server also refuses a common or all-digit password. */
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const mailedCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[^0-9a-z]/gi, '').toUpperCase())
  .length(
    CODE_LENGTH,
    `Enter the ${CODE_LENGTH} letters and digits from the e-mail.`,
  );
