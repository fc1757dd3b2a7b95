import Joi, { type CustomHelpers, type ErrorReport } from 'joi';

import type { Series } from '../appointments/appointment';
import { MINUTES_PER_DAY } from '../dates';
import { appointmentEditorErrorMessages as messages } from './errorMessages';
import { listSeriesDays, MAX_OCCURRENCE_COUNT } from './series';

export const MAX_TITLE_LENGTH = 120;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 4000;

function validateSeries(series: Series, helpers: CustomHelpers): Series | ErrorReport {
  const [{ start }] = helpers.state.ancestors as [{ start: number }];
  if (series.weekdays.length === 0) return helpers.message({ custom: 'Choose at least one weekday' });

  const occurrenceCount = listSeriesDays(start, series).length;
  if (occurrenceCount === 0) return helpers.message({ custom: messages.empty_series });
  return occurrenceCount > MAX_OCCURRENCE_COUNT ? helpers.message({ custom: messages.series_too_long }) : series;
}

function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).messages({ 'string.max': 'Use at most {#limit} characters' });
}

export const reminderMinutesSchema = Joi.number()
  .integer()
  .min(0)
  .max(MINUTES_PER_DAY)
  .required()
  .messages({ '*': `Enter a whole number from 0 to ${MINUTES_PER_DAY}` });

export const appointmentSchema = Joi.object({
  title: createTextSchema(MAX_TITLE_LENGTH).required().messages({ 'string.empty': 'Enter a title' }),
  start: Joi.number().required(),
  end: Joi.number().greater(Joi.ref('start')).messages({ 'number.greater': messages.end_not_after_start }),
  series: Joi.object().allow(null).custom(validateSeries),
  location: createTextSchema(MAX_LOCATION_LENGTH).allow(''),
  reminderMinutes: reminderMinutesSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).allow(''),
});
