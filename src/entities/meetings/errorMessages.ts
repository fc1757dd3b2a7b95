export const meetingErrorMessages: Record<string, string> = {
  meeting_provider_unavailable: 'The meeting server is not available at the moment',
  meeting_source_cancelled: 'This appointment is cancelled',
  removed_from_meeting: 'A moderator removed you from this meeting',
};
