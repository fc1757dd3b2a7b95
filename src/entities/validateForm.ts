import type { ObjectSchema } from 'joi';

/** Returns the first message for each field of `values` that `schema` rejects, as Formik's `validate` expects. */
export function validateForm<Values extends object>(
  schema: ObjectSchema,
  values: Values,
): Partial<Record<keyof Values, string>> {
  const { error } = schema.validate(values, { abortEarly: false, allowUnknown: true });
  const details = [...(error?.details ?? [])].reverse();
  return Object.fromEntries(details.map(({ path, message }) => [path[0], message]));
}
