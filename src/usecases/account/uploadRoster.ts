import { getData } from '../../clients/api';
import type { PickedFile } from '../../clients/fileClients';
import type { RosterReport } from '../../entities/account/roster';
import type { Session } from '../session/session';

/** A dry run reports each row's outcome and changes nothing. */
export function uploadRoster({ api }: Session, file: PickedFile, query: { dryRun: boolean }): Promise<RosterReport> {
  const form = new FormData();
  form.append('file', file.formPart as Blob);
  // The generated type describes a file part as a string, so the body comes from `bodySerializer`.
  return getData(api.POST('/users/import', { params: { query }, body: { file: '' }, bodySerializer: () => form }));
}
