import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { listSkippedRowsFirst, type RosterReport } from '../../../entities/account/roster';
import { RosterRowItem } from './RosterRowItem';
import { RosterSummary } from './RosterSummary';

type Props = { report: RosterReport; fileName: string; isImported: boolean };

export function RosterReportList({ report, fileName, isImported }: Props) {
  const rows = useMemo(() => listSkippedRowsFirst(report), [report]);
  return (
    <FlashList
      // A new list starts at the top, where the result of the import shows.
      key={String(isImported)}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <RosterRowItem row={item} />}
      ListHeaderComponent={<RosterSummary report={report} fileName={fileName} isImported={isImported} />}
    />
  );
}
