export const appointmentEditorErrorMessages = {
  end_not_after_start: 'End must be after start',
  empty_series: 'The series ends before its first appointment',
  series_too_long: 'A series can have at most 260 appointments',
  too_many_invitations: 'Too many people are invited for a series this long',
  not_group_member: 'You can only invite a group that you are in',
  unknown_user: 'Someone you chose no longer has an account',
};
