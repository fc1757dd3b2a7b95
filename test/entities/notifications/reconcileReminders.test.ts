import fc from 'fast-check';

import type { Appointment } from '../../../src/entities/appointments/appointment';
import { MINUTE_MS } from '../../../src/entities/dates';
import type { Notice, Trigger } from '../../../src/entities/notifications/notice';
import { reconcileReminders, type ReminderLog } from '../../../src/entities/notifications/reconcileReminders';
import { listReminders, MAX_TRIGGER_COUNT } from '../../../src/entities/notifications/reminders';
import { buildAppointment } from '../../support/factories/appointments';
import { buildSnapshot } from '../../support/factories/sync';

const getInstant = (time: string) => Date.parse(`2027-01-12T${time}`);

function buildLesson(startMs: number, overrides: Partial<Appointment> = {}) {
  const [start, end] = [startMs, startMs + 45 * MINUTE_MS].map((instant) => new Date(instant).toISOString());
  return buildAppointment({ start, end, ...overrides });
}

/** A phone reduced to the state that the reconciliation reads and writes. */
function createPhone(startTime: string, appointments: Appointment[]) {
  const phone = {
    appointments,
    now: getInstant(startTime),
    isExact: true,
    triggers: new Map<string, Trigger>(),
    log: {} as ReminderLog,
    sentIds: new Set<string>(),
    alerts: [] as { notice: Notice; time: number }[],
    listReminders: () =>
      listReminders(buildSnapshot({ upserts: { appointments: phone.appointments }, now: phone.now })),
    reconcile(isLaunch = false) {
      const pendingTriggers = [...phone.triggers.values()];
      const plan = reconcileReminders({ ...phone, reminders: phone.listReminders(), pendingTriggers, isLaunch });
      plan.cancelIds.forEach((id) => phone.triggers.delete(id));
      plan.display.forEach((notice) => phone.alerts.push({ notice, time: phone.now }));
      plan.schedule.forEach((trigger) => phone.triggers.set(trigger.notice.id, trigger));
      phone.log = plan.log;
      return plan;
    },
    advanceTo(now: number) {
      phone.now = now;
      for (const { notice, timestamp } of [...phone.triggers.values()].filter((trigger) => trigger.timestamp <= now)) {
        phone.triggers.delete(notice.id);
        phone.alerts.push({ notice, time: timestamp });
      }
    },
    receiveServerReminders() {
      const dueReminders = phone.listReminders().filter(({ timestamp }) => timestamp <= phone.now);
      dueReminders.forEach(({ notice }) => phone.sentIds.add(notice.id));
    },
  };
  phone.reconcile(true);
  return phone;
}

test('moving 10:00 to 09:00 with offset 15 gives one reminder, at 08:45', () => {
  const phone = createPhone('07:00', [buildLesson(getInstant('10:00'), { id: 'lesson' })]);

  phone.appointments = [buildLesson(getInstant('09:00'), { id: 'lesson' })];
  phone.reconcile();
  phone.advanceTo(getInstant('12:00'));

  expect(phone.alerts.map(({ time }) => time)).toEqual([getInstant('08:45')]);
});

test('with triggers at 12:00, 13:00 and 14:00, a launch at 13:30 schedules only 14:00', () => {
  const phone = createPhone(
    '11:00',
    ['12:15', '13:15', '14:15'].map((time) => buildLesson(getInstant(time))),
  );

  phone.now = getInstant('13:30');
  const plan = phone.reconcile(true);

  expect(plan.schedule.map(({ timestamp }) => timestamp)).toEqual([getInstant('14:00')]);
  expect(phone.triggers.size).toBe(1);
  expect(phone.alerts).toEqual([]);
});

test('an appointment that arrives inside its reminder window gets no reminder', () => {
  const phone = createPhone('09:50', [buildLesson(getInstant('10:00'))]);

  expect([...phone.alerts, ...phone.triggers]).toEqual([]);
});

test("the server's reminder is displayed when the phone had no trigger", () => {
  const phone = createPhone('09:46', [buildLesson(getInstant('10:00'))]);

  phone.receiveServerReminders();
  phone.reconcile();

  expect(phone.alerts).toHaveLength(1);
});

test('an inexact trigger that is late is replaced by a displayed reminder', () => {
  const phone = createPhone('09:00', [buildLesson(getInstant('10:00'))]);
  phone.isExact = false;
  phone.reconcile();

  phone.now = getInstant('09:45:01');
  phone.reconcile();

  expect(phone.alerts).toHaveLength(1);
  expect(phone.triggers.size).toBe(0);
});

test('an exact trigger that is about to fire is not taken over', () => {
  const phone = createPhone('09:00', [buildLesson(getInstant('10:00'))]);

  phone.now = getInstant('09:45:00.200');
  phone.receiveServerReminders();

  expect(phone.reconcile()).toMatchObject({ cancelIds: [], display: [], schedule: [] });
});

test('a displayed reminder is withdrawn when the room changes', () => {
  const lesson = buildLesson(getInstant('10:00'));
  const phone = createPhone('09:00', [lesson]);
  phone.advanceTo(getInstant('09:50'));

  phone.appointments = [{ ...lesson, location: 'Room A 201' }];

  expect(phone.reconcile()).toMatchObject({ cancelIds: [phone.alerts[0]?.notice.id], display: [] });
});

describe('after any sequence of edits, delays, server reminders and launches', () => {
  const lessonArbitrary = fc.record({
    startMinute: fc.integer({ min: 0, max: 600 }),
    reminderMinutes: fc.constantFrom(0, 15, 60),
    location: fc.constantFrom('Room A', 'Room B'),
    status: fc.constantFrom('scheduled', 'scheduled', 'changed', 'cancelled'),
  });
  const stepArbitrary = fc.record({
    edit: fc.option(fc.tuple(fc.nat(69), lessonArbitrary)),
    elapsedSeconds: fc.oneof(
      fc.nat(20),
      fc.nat(30).map((minutes) => minutes * 60),
    ),
    areAlarmsLate: fc.boolean(),
    isServerReachable: fc.boolean(),
    isExact: fc.boolean(),
    isLaunch: fc.boolean(),
  });

  function checkProperty(assertInvariant: (phone: ReturnType<typeof createPhone>) => void) {
    const toLesson = (
      { startMinute, ...fields }: typeof lessonArbitrary extends fc.Arbitrary<infer Lesson> ? Lesson : never,
      index: number,
    ) => buildLesson(getInstant('08:00') + startMinute * MINUTE_MS, { id: `lesson-${index}`, ...fields });
    const lessonsArbitrary = fc.array(lessonArbitrary, { maxLength: 80, size: 'max' });

    const property = fc.property(
      lessonsArbitrary,
      fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
      (lessons, steps) => {
        const phone = createPhone('07:30', lessons.map(toLesson));
        for (const { edit, elapsedSeconds, areAlarmsLate, isServerReachable, isExact, isLaunch } of steps) {
          if (areAlarmsLate) phone.now += elapsedSeconds * 1000;
          else phone.advanceTo(phone.now + elapsedSeconds * 1000);
          if (isServerReachable) phone.receiveServerReminders();
          if (edit) phone.appointments = [...phone.appointments, toLesson(edit[1], edit[0])];
          phone.isExact = isExact;
          phone.reconcile(isLaunch);
          assertInvariant(phone);
        }
      },
    );
    fc.assert(property, { seed: 20270112, numRuns: 20 });
  }

  test('no reminder alerts twice', () => {
    checkProperty(({ alerts }) => expect(new Set(alerts.map(({ notice }) => notice.id)).size).toBe(alerts.length));
  });

  test('the future triggers are exactly the next reminders', () => {
    checkProperty((phone) => {
      const isFuture = ({ timestamp }: { timestamp: number }) => timestamp > phone.now + 1000;
      const describeTrigger = ({ notice, timestamp }: Omit<Trigger, 'isExact'>) =>
        `${notice.id} ${notice.body} ${timestamp}`;

      expect([...phone.triggers.values()].filter(isFuture).map(describeTrigger).sort()).toEqual(
        phone.listReminders().filter(isFuture).map(describeTrigger).sort(),
      );
    });
  });

  test('a reminder from the server has alerted or is about to, unless its appointment has begun', () => {
    checkProperty((phone) => {
      const handledIds = [...phone.alerts.map(({ notice }) => notice.id), ...phone.triggers.keys()];
      const sentReminders = phone
        .listReminders()
        .filter(({ notice, startMs }) => phone.sentIds.has(notice.id) && startMs >= phone.now);

      expect(sentReminders.filter(({ notice }) => !handledIds.includes(notice.id))).toEqual([]);
    });
  });

  test('the triggers stay within the limit', () => {
    checkProperty(({ triggers }) => expect(triggers.size).toBeLessThanOrEqual(MAX_TRIGGER_COUNT));
  });

  test('a second reconciliation does nothing', () => {
    checkProperty((phone) => expect(phone.reconcile()).toMatchObject({ cancelIds: [], display: [], schedule: [] }));
  });
});
