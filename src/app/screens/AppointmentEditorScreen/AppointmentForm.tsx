import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../../entities/appointmentEditor/schema';
import { alignStartWithSeries, type EditorValues } from '../../../entities/appointmentEditor/values';
import type { Appointment } from '../../../entities/appointments/appointment';
import { toDayKey } from '../../../entities/dates';
import { getErrorMessage } from '../../../entities/errorMessages';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { DiscardChangesPrompt } from '../../components/DiscardChangesPrompt';
import { FormHeader } from '../../components/FormHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { ListSection } from '../../components/ListSection';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SeriesScopeSheet } from '../../components/SeriesScopeSheet';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import type { StackParams } from '../../navigation/types';
import { ConflictBanner } from './ConflictBanner';
import { InviteeSection } from './InviteeSection';
import { PlaceSection } from './PlaceSection';
import { ReminderSection } from './ReminderSection';
import { TimeSection } from './TimeSection';
import { useAppointmentForm } from './useAppointmentForm';

type Props = { initialValues: EditorValues; appointment: Appointment | undefined };

export function AppointmentForm(props: Props) {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const showToast = useToast();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useAppointmentForm(props);
  const { values, errors, original, saveState, changeValues } = form;
  const isFinished = ['unchanged', 'sent', 'queued'].includes(saveState.status);
  const sectionProps = { values, errors, onChange: changeValues };

  const leaveScreen = useEffectEvent(() => {
    if (saveState.status === 'sent') showToast('Appointment saved');
    if (saveState.status === 'queued') showToast('Saved on this phone. Invitees have not been told yet.');
    const day = toDayKey(alignStartWithSeries(values).start);
    if (original) navigation.goBack();
    else navigation.popTo('Home', { screen: 'Calendar', params: { day } });
  });
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  function submitForm(): void {
    Keyboard.dismiss();
    // The banners and the fields that can be invalid are at the top.
    scrollViewRef.current?.scrollTo({ y: 0 });
    form.submit();
  }

  return (
    <>
      <FormHeader
        title={original ? 'Edit appointment' : 'New appointment'}
        submitting={saveState.status === 'saving' || isFinished}
        onCancel={() => navigation.goBack()}
        onSubmit={submitForm}
      />
      <ConnectedOfflineBanner />
      <FormScrollView ref={scrollViewRef}>
        {saveState.status === 'failed' && (
          <NoticeBanner tone="danger" title="Not saved" message={getErrorMessage(saveState.error)} />
        )}
        {saveState.status === 'conflict' && <ConflictBanner conflict={saveState.conflict} />}
        <ListSection>
          <TextField
            variant="row"
            textVariant="headline"
            label="Title"
            value={values.title}
            error={errors.title}
            maxLength={MAX_TITLE_LENGTH}
            enterKeyHint="done"
            onChangeText={(title) => changeValues({ title })}
          />
        </ListSection>
        <TimeSection {...sectionProps} original={original} />
        <PlaceSection {...sectionProps} />
        <InviteeSection {...sectionProps} original={original} />
        <ReminderSection {...sectionProps} />
        <ListSection>
          <TextField
            multiline
            variant="row"
            label="Description"
            value={values.description}
            error={errors.description}
            maxLength={MAX_DESCRIPTION_LENGTH}
            onChangeText={(description) => changeValues({ description })}
          />
        </ListSection>
      </FormScrollView>
      <SeriesScopeSheet
        visible={saveState.status === 'choosingScope'}
        title="Save changes to"
        onSelect={form.selectScope}
        onClose={form.closeScopeSheet}
      />
      <DiscardChangesPrompt hasChanges={form.hasChanges && !isFinished} />
    </>
  );
}
