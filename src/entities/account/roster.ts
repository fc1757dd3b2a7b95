import type { components } from '../../generated/api';
import { toApiFailure } from '../apiError';
import { getErrorMessage } from '../errorMessages';
import { ROLE_LABELS } from '../roles';

export type RosterReport = components['schemas']['RosterReportSchema'];
export type RosterRow = components['schemas']['RosterRowSchema'];
export type RowOutcome = RosterRow['outcome'];

const PROBLEM_MESSAGES: Record<NonNullable<RosterRow['problem']>, string> = {
  missingName: 'The name is missing',
  invalidName: 'The name is longer than 100 characters or has unreadable ones',
  missingEmail: 'The e-mail address is missing',
  invalidEmail: 'This is not an e-mail address',
  conflictingDuplicate: 'An earlier row has this address with another name or role',
  unknownRole: 'The role must be Participant, Employee, Editor or Administrator',
  invalidGroup: 'The group’s name is longer than 60 characters',
  ambiguousGroup: 'Several groups have this name. Rename one of them first.',
  fullGroup: 'This group is full',
  closedGroup: 'This group has posts, so only its own staff can add people. Import the row without the group.',
  ownMembership: 'Only a member of this group can add you to it',
  ambiguousLetters: 'This file’s encoding leaves some letters unclear. Save it as “CSV UTF-8”.',
  lostLetters: 'Some letters were lost in saving. Save the original as “CSV UTF-8”.',
  extraCells: 'The row has more cells than there are headings',
  deactivatedUser: 'This account is deactivated. Reactivate it first.',
};

export function getProblemMessage({ problem }: RosterRow): string | undefined {
  return problem ? PROBLEM_MESSAGES[problem] : undefined;
}

/** "Employee · Electronics 26". The import keeps the role of an existing account, so only a new one shows it. */
export function formatRoleAndGroup({ outcome, role, groupName }: RosterRow): string {
  return [outcome === 'created' && ROLE_LABELS[role], groupName].filter(Boolean).join(' · ');
}

export function countOutcome({ rows }: RosterReport, outcome: RowOutcome): number {
  return rows.filter((row) => row.outcome === outcome).length;
}

export function countChanges(report: RosterReport): number {
  return countOutcome(report, 'created') + countOutcome(report, 'addedToGroup');
}

/** Returns the rows in file order, with the skipped ones first because they need attention. */
export function listSkippedRowsFirst({ rows }: RosterReport): RosterRow[] {
  return [...rows.filter(({ problem }) => problem), ...rows.filter(({ problem }) => !problem)];
}

/** Returns why a whole file was refused, with the row when the server names one. */
export function getRosterErrorMessage(error: unknown): string {
  const body = toApiFailure(error).body as components['schemas']['ErrorSchema'] | undefined;
  const rowNumber = body?.details?.rowNumber;
  return rowNumber ? `Row ${rowNumber}: ${getErrorMessage(error)}` : getErrorMessage(error);
}
