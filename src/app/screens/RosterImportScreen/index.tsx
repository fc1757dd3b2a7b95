import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PickedFile } from '../../../clients/fileClients';
import { countChanges, getRosterErrorMessage } from '../../../entities/account/roster';
import { getErrorMessage } from '../../../entities/errorMessages';
import { logError } from '../../../entities/logError';
import { formatCount } from '../../../entities/text';
import { uploadRoster } from '../../../usecases/account/uploadRoster';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { FieldError } from '../../components/FieldError';
import { FooterBar } from '../../components/FooterBar';
import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { RosterGuide } from './RosterGuide';
import { RosterReportList } from './RosterReportList';

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [file, setFile] = useState<PickedFile | null>(null);
  const preview = useMutation({ mutationFn: (file: PickedFile) => uploadRoster(session, file, { dryRun: true }) });
  const result = useMutation({
    mutationFn: (file: PickedFile) => uploadRoster(session, file, { dryRun: false }),
    onSuccess: () => void session.synchronize(),
  });
  const picker = useMutation({
    mutationFn: () => session.clients.files.pickCsvFile(),
    onSuccess: (pickedFile) => {
      if (!pickedFile) return;
      setFile(pickedFile);
      result.reset();
      preview.mutate(pickedFile);
    },
  });
  useEffect(() => () => void file?.release().catch(logError), [file]);

  const report = result.data ?? preview.data;
  const changeCount = preview.data ? countChanges(preview.data) : 0;
  const canImport = file !== null && changeCount > 0;
  const fileError = preview.error && {
    title: `Could not read ${file?.name}`,
    message: getRosterErrorMessage(preview.error),
  };

  return (
    <Screen>
      <BackHeader title="Import roster" onBack={navigation.goBack} />
      <ConnectedOfflineBanner />
      {report && file ? (
        <RosterReportList report={report} fileName={file.name} isImported={result.isSuccess} />
      ) : (
        <RosterGuide error={fileError} />
      )}
      <FooterBar>
        {picker.error && <FieldError message="This file could not be opened. Copy it to the phone and try again." />}
        {result.error && <FieldError message={getErrorMessage(result.error)} />}
        {result.isSuccess ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <>
            {canImport && (
              <Button
                label={`Import ${formatCount(changeCount, 'row')}`}
                submitting={result.isPending}
                disabled={!isOnline}
                onPress={() => result.mutate(file)}
              />
            )}
            <Button
              label={file && !preview.isPending ? 'Choose another file' : 'Choose CSV file'}
              variant={canImport ? 'text' : 'filled'}
              submitting={picker.isPending || preview.isPending}
              disabled={!isOnline || result.isPending}
              onPress={() => picker.mutate()}
            />
          </>
        )}
      </FooterBar>
    </Screen>
  );
}
