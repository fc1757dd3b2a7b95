import Joi from 'joi';

import { emailSchema, newPasswordSchema } from '../authenticationSchemas';

const MAX_DISPLAY_NAME_LENGTH = 100;

export const userSchema = Joi.object({
  displayName: Joi.string()
    .trim()
    .max(MAX_DISPLAY_NAME_LENGTH)
    .messages({ 'string.max': `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters`, '*': 'Enter a name' }),
  email: emailSchema,
});

export const changePasswordSchema = Joi.object({
  currentPassword: Joi.string().messages({ '*': 'Enter your current password' }),
  newPassword: newPasswordSchema,
});
