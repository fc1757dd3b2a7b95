import Joi from 'joi';

const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 100;

export type GroupFields = { name: string; description: string };

export const groupFormSchema = Joi.object({
  name: Joi.string().trim().max(MAX_NAME_LENGTH).required(),
  description: Joi.string().trim().allow('').max(MAX_DESCRIPTION_LENGTH),
}).messages({ 'string.empty': 'Enter a name', 'string.max': 'Use at most {#limit} characters' });
