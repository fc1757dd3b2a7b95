import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorMessage } from '../../../entities/errorMessages';
import { type GroupFields, groupFormSchema } from '../../../entities/groups/groupForm';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConnectedOfflineBanner } from '../ConnectedOfflineBanner';
import { DiscardChangesPrompt } from '../DiscardChangesPrompt';
import { FormHeader } from '../FormHeader';
import { FormScrollView } from '../FormScrollView';
import { NoticeBanner } from '../NoticeBanner';
import { Screen } from '../Screen';
import { TextField } from '../TextField';
import type { TextInputHandle } from '../TextInput';

type Props = {
  title: string;
  submitLabel: string;
  initialValues: GroupFields;
  /** Whether `children` hold input that leaving would lose. */
  hasOtherChanges?: boolean;
  onSubmit: (fields: GroupFields) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
  children?: ReactNode;
};

/** The screen that creates or edits a group. */
export function GroupForm(props: Props) {
  const { title, submitLabel, initialValues, hasOtherChanges = false, onSubmit, onSaved, children } = props;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const descriptionInput = useRef<TextInputHandle>(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    initialValues,
    schema: groupFormSchema,
    onSubmit: (fields) => onSubmit(fields).then(() => setIsSaved(true)),
  });
  const hasEditedFields =
    form.values.name !== initialValues.name || form.values.description !== initialValues.description;

  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen grouped>
      <FormHeader
        title={title}
        submitLabel={submitLabel}
        submitting={form.isSubmitting}
        submitDisabled={!isOnline}
        onSubmit={form.submit}
        onCancel={navigation.goBack}
      />
      <ConnectedOfflineBanner />
      <FormScrollView>
        {!isOnline && <NoticeBanner tone="warning" message="You need a connection to save a group." />}
        {isOnline && !!form.submitError && (
          <NoticeBanner tone="danger" title="The group was not saved" message={getErrorMessage(form.submitError)} />
        )}
        <TextField
          label="Name"
          autoFocus={initialValues.name === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => descriptionInput.current?.focus()}
          {...form.getFieldProps('name')}
        />
        <TextField
          ref={descriptionInput}
          label="Description (optional)"
          hint="One line on who the group is for."
          returnKeyType="done"
          {...form.getFieldProps('description')}
        />
        {children}
      </FormScrollView>
      <DiscardChangesPrompt hasChanges={!isSaved && (hasEditedFields || hasOtherChanges)} />
    </Screen>
  );
}
