import Joi from 'joi';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

/** Checks only the shape, because `Joi.string().email()` rejects international domains that the server accepts. */
export const emailSchema = Joi.string()
  .trim()
  .pattern(/^[^\s@]+@[^\s@]+$/)
  .messages({ 'string.empty': 'Enter an e-mail address', '*': 'This is not an e-mail address' });

export const newPasswordSchema = Joi.string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .messages({
    'string.max': `Use at most ${MAX_PASSWORD_LENGTH} characters`,
    '*': `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  });

export const signInSchema = Joi.object({
  email: emailSchema,
  password: Joi.string().messages({ '*': 'Enter your password' }),
});

export const requestCodeSchema = Joi.object({ email: emailSchema });

export const setPasswordSchema = Joi.object({
  code: Joi.string()
    .replace(/[\s-]/g, '')
    .length(8)
    .messages({ '*': 'Enter the 8 letters and digits from the e-mail' }),
  password: newPasswordSchema,
});
