import Joi from 'joi';

const MAX_TITLE_LENGTH = 60;

export const titleFormSchema = Joi.object({
  title: Joi.string()
    .trim()
    .max(MAX_TITLE_LENGTH)
    .required()
    .messages({ 'string.empty': 'Enter a name', 'string.max': `Use at most ${MAX_TITLE_LENGTH} characters` }),
});
