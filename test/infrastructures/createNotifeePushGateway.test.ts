import { MAX_TRIGGER_COUNT } from '../../src/entities/notifications/reminders';
import { buildNotice } from '../support/factories/notifications';
import { loadNotifeeGateway } from '../support/loadNotifeeGateway';
import { waitUntil } from '../support/waitUntil';

const PRESS_EVENT = 1;
const ACTION_PRESS_EVENT = 2;
const DISMISS_EVENT = 0;

async function registerGateway(platform: 'ios' | 'android') {
  const loaded = loadNotifeeGateway(platform);
  await loaded.gateway.register('push-token');
  return loaded;
}

function buildTrigger(overrides = {}) {
  return { notice: buildNotice(), timestamp: Date.now() + 60_000, isExact: true, ...overrides };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('register returns the token and the platform', async () => {
    const { gateway } = loadNotifeeGateway(platform);

    expect(await gateway.register('push-token')).toEqual({ pushToken: 'push-token', platform });
  });

  test.each(['reminder', 'invitation', 'removed', 'message', 'test'] as const)(
    'a %s notice is displayed',
    async (kind) => {
      const { gateway, system } = await registerGateway(platform);

      await gateway.displayNotice(buildNotice({ id: 'notice', kind, body: '' }));

      expect(system.displayed).toMatchObject([{ id: 'notice', title: 'Maths' }]);
    },
  );

  test('a full window of triggers is listed as it was scheduled', async () => {
    const { gateway } = await registerGateway(platform);
    const triggers = Array.from({ length: MAX_TRIGGER_COUNT }, () => buildTrigger());

    for (const trigger of triggers) await gateway.scheduleTrigger(trigger);

    expect(await gateway.listTriggers()).toEqual(triggers);
  });

  test('a trigger in the past is rejected', async () => {
    const { gateway } = await registerGateway(platform);

    await expect(gateway.scheduleTrigger(buildTrigger({ timestamp: Date.now() - 1 }))).rejects.toThrow('future');
  });

  test('cancelNotices removes only the named triggers', async () => {
    const { gateway } = await registerGateway(platform);
    const [cancelled, kept] = [buildTrigger(), buildTrigger()];
    await gateway.scheduleTrigger(cancelled);
    await gateway.scheduleTrigger(kept);

    await gateway.cancelNotices([cancelled.notice.id]);

    expect(await gateway.listTriggers()).toEqual([kept]);
  });

  test('a tap reaches the handler with its notice', async () => {
    const { gateway, system, emitEvent } = await registerGateway(platform);
    const handler = jest.fn();
    const notice = buildNotice();
    gateway.onMessage(handler);
    await gateway.displayNotice(notice);

    emitEvent('foreground', { type: DISMISS_EVENT, detail: { notification: system.displayed[0] } });
    emitEvent('foreground', { type: PRESS_EVENT, detail: { notification: system.displayed[0] } });

    expect(handler.mock.calls).toEqual([[{ notice, action: 'open' }]]);
  });
});

test('Decline in the background reaches the handler on iOS', async () => {
  const { gateway, system, emitEvent } = await registerGateway('ios');
  const handler = jest.fn();
  const notice = buildNotice({ kind: 'invitation', invitationAppointmentId: 'appointment' });
  gateway.onMessage(handler);
  await gateway.displayNotice(notice);

  const detail = { notification: system.displayed[0], pressAction: { id: 'decline' } };
  emitEvent('background', { type: ACTION_PRESS_EVENT, detail });

  expect(handler).toHaveBeenCalledWith({ notice, action: 'decline' });
});

test('an invitation has Accept and Decline actions on Android', async () => {
  const { gateway, system } = await registerGateway('android');

  await gateway.displayNotice(buildNotice({ kind: 'invitation', invitationAppointmentId: 'appointment' }));

  expect(system.displayed[0]?.android?.actions).toMatchObject([{ title: 'Accept' }, { title: 'Decline' }]);
});

test('the notice that launched the app reaches the handler on Android', async () => {
  const { gateway, system } = await registerGateway('android');
  const handler = jest.fn();
  const notice = buildNotice();
  await gateway.displayNotice(notice);
  system.initialNotification = system.displayed[0] ?? null;

  gateway.onMessage(handler);

  await waitUntil(() => expect(handler).toHaveBeenCalledWith({ notice, action: 'open' }));
});

test('markup in a message stays text on Android', async () => {
  const { gateway, system } = await registerGateway('android');

  await gateway.displayNotice(buildNotice({ title: 'R&D', body: '<b>1 < 2</b>' }));

  expect(system.displayed).toMatchObject([{ title: 'R&amp;D', body: '&lt;b&gt;1 &lt; 2&lt;/b&gt;' }]);
});

test('without the exact-alarm permission, the fallback trigger is accepted on Android', async () => {
  const { gateway, system } = await registerGateway('android');
  system.allowsExactAlarms = false;

  await gateway.scheduleTrigger(buildTrigger({ isExact: await gateway.canScheduleExactTriggers() }));

  expect(await gateway.listTriggers()).toMatchObject([{ isExact: false }]);
});

test.each([
  ['ios', -1, 'denied'],
  ['ios', 0, 'blocked'],
  ['ios', 1, 'granted'],
  ['android', 0, 'denied'],
] as const)('on %s, authorizationStatus=%i is %s', async (platform, authorizationStatus, expected) => {
  const { gateway, system } = loadNotifeeGateway(platform);
  system.authorizationStatus = authorizationStatus;

  expect(await gateway.getPermission()).toBe(expected);
});
