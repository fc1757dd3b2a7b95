import DownloadIcon from '@material-symbols/svg-400/rounded/download.svg';
import { useRef, useState } from 'react';

import { toDayKey } from '../../../entities/dates';
import { ListRow } from '../../components/ListRow';
import { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export function DownloadRow() {
  const { clients, credentials } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const abortController = useRef<AbortController>(null);

  async function downloadData(): Promise<void> {
    abortController.current = new AbortController();
    const outcome = await clients.files.saveDownload({
      url: `${clients.server.url}/profile/export`,
      token: credentials.token,
      fileName: `skillyard-data-${toDayKey(Date.now())}.zip`,
      mimeType: 'application/zip',
      signal: abortController.current.signal,
    });
    if (outcome === 'saved') showToast('Your data is saved');
  }

  return (
    <>
      <ListRow title="Download my data" icon={DownloadIcon} disabled={!isOnline} onPress={() => setIsOpen(true)} />
      <RequestSheet
        visible={isOpen}
        title="Download your data?"
        message="You get one zip file with your account details, appointments, messages, posts and photos, and you choose where to save it. With many photos, Wi-Fi is best."
        confirmLabel="Download"
        sendRequest={downloadData}
        abortRequest={() => abortController.current?.abort()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
