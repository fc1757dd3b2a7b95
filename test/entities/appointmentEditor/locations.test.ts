import { listLocationSuggestions, listRecentLocations } from '../../../src/entities/appointmentEditor/locations';
import { buildAppointment } from '../../support/factories/appointments';

test('the user’s own locations come first, the last saved first, and each once', () => {
  const appointments = [
    buildAppointment({ location: 'Hall 1', updatedAt: '2027-01-09T08:00Z' }),
    buildAppointment({ location: 'Lab 1', organizerId: 'me', updatedAt: '2027-01-04T08:00Z' }),
    buildAppointment({ location: 'Lab 3', organizerId: 'me', updatedAt: '2027-01-05T08:00Z' }),
    buildAppointment({ location: 'Lab 3' }),
    buildAppointment({ location: null }),
  ];

  expect(listRecentLocations(appointments, 'me')).toEqual(['Lab 3', 'Lab 1', 'Hall 1']);
});

test('typing narrows the suggestions', () => {
  expect(listLocationSuggestions(['Lab 3', 'Hall 1'], 'la')).toEqual(['Lab 3']);
});

test('a chosen location ends the suggestions', () => {
  expect(listLocationSuggestions(['Lab 1', 'Lab 12'], 'Lab 1')).toEqual([]);
});
