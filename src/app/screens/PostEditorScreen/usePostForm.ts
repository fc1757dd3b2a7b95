import { useFormik } from 'formik';
import { useState } from 'react';

import { type PostForm, postFormSchema } from '../../../entities/news/postForm';
import { validateForm } from '../../../entities/validateForm';
import { useDraft } from '../../hooks/useDraft';

type Options = { draftKey: string; createSavedForm: () => PostForm; onSubmit: (form: PostForm) => void };

export type PostFormState = {
  form: PostForm;
  /** Empty until the first submission. */
  errors: Partial<Record<keyof PostForm, string>>;
  hasChanges: boolean;
  /** Whether the form shows what an earlier visit left unsaved. */
  isRestored: boolean;
  updateForm(changes: Partial<PostForm>): void;
  /** Returns to the saved values. */
  resetForm(): void;
  removeDraft(): void;
  submit(): void;
};

/** The editor's values. Each change is also stored on the phone, so that it outlasts the app. */
export function usePostForm({ draftKey, createSavedForm, onSubmit }: Options): PostFormState {
  const [draft, setDraft] = useDraft<PostForm>(draftKey);
  const [savedForm] = useState(createSavedForm);
  const [initialDraft, setInitialDraft] = useState(draft);
  const formik = useFormik({
    initialValues: initialDraft ?? savedForm,
    validate: (form) => validateForm(postFormSchema, form),
    onSubmit,
  });

  return {
    form: formik.values,
    errors: formik.submitCount > 0 ? (formik.errors as PostFormState['errors']) : {},
    hasChanges: draft !== undefined,
    isRestored: initialDraft !== undefined,
    updateForm: (changes) => {
      const form = { ...formik.values, ...changes };
      void formik.setValues(form);
      setDraft(JSON.stringify(form) === JSON.stringify(savedForm) ? undefined : form);
    },
    resetForm: () => {
      formik.resetForm({ values: savedForm });
      setInitialDraft(undefined);
      setDraft(undefined);
    },
    removeDraft: () => setDraft(undefined),
    submit: () => void formik.submitForm(),
  };
}
