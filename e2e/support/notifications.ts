import type { Phone } from './Phone';

export function listTriggerIds({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => window.phone.controls.notifications.getState().triggers.map(({ notice }) => notice.id));
}

/** Returns the titles of the notifications that have alerted since the launch, oldest first. */
export async function listAlertTitles(phone: Phone): Promise<string[]> {
  return (await phone.listNotifications()).map(({ title }) => title);
}
