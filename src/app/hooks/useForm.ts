import { useFormik } from 'formik';
import type { ObjectSchema } from 'joi';

import { validateForm } from '../../entities/validateForm';

type Options<Values> = {
  initialValues: Values;
  schema: ObjectSchema;
  /** A rejection becomes `submitError`. */
  onSubmit: (values: Values) => Promise<unknown>;
};

type Form<Values> = {
  values: Values;
  isSubmitting: boolean;
  /** What the last submission threw, until a field changes. */
  submitError: unknown;
  /** Returns the props that bind a `TextField` to the field `name`. Its error shows after the first submission. */
  getFieldProps: (name: keyof Values & string) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
  submit: () => void;
};

/** Binds Formik and a Joi schema for a form of text fields. */
export function useForm<Values extends Record<string, string>>({
  initialValues,
  schema,
  onSubmit,
}: Options<Values>): Form<Values> {
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateForm(schema, values),
    onSubmit: (values, { setStatus }) => {
      setStatus(undefined);
      return onSubmit(values).catch(setStatus);
    },
  });

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status,
    getFieldProps: (name) => ({
      value: formik.values[name] ?? '',
      error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
      onChangeText: (text) => {
        formik.setStatus(undefined);
        void formik.setFieldValue(name, text);
      },
    }),
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
  };
}
