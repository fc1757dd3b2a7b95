import type { Locator, Page } from '@playwright/test';

import type { DeviceState } from '../../dev/standIns/device';
import type { TestUser } from './users';

export type LaunchOptions = {
  /** The path of the `skillyard://` link that launches the app, for example `groups/<id>`. */
  link?: string;
};

export const regularViewport = { width: 390, height: 844 };
export const smallViewport = { width: 320, height: 568 };

/** One phone: the app in `page`, and the operating system around it. */
export class Phone {
  readonly notificationBanners: Locator;

  constructor(readonly page: Page) {
    this.notificationBanners = page.getByTestId('notification-banner');
  }

  /** Starts or restarts the app. Without `user`, the stored session, cache and write queue apply. */
  async launch(user?: TestUser, { link }: LaunchOptions = {}): Promise<void> {
    const parameters = new URLSearchParams();
    if (user) parameters.set('session', JSON.stringify(user.session));
    if (link) parameters.set('link', link);
    await this.page.goto(`/phone.html?${parameters}`);
    await this.page.waitForFunction(() => 'phone' in window);
  }

  async goOffline(): Promise<void> {
    await this.page.evaluate(() => window.phone.controls.device.setState({ isOnline: false }));
  }

  async goOnline(): Promise<void> {
    await this.page.evaluate(() => window.phone.controls.device.setState({ isOnline: true }));
  }

  async setPermissions(permissions: Partial<DeviceState['permissions']>): Promise<void> {
    await this.page.evaluate((changes) => {
      window.phone.controls.device.setState((device) => ({ permissions: { ...device.permissions, ...changes } }));
    }, permissions);
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.page.evaluate((value) => window.phone.setFontScale(value), fontScale);
  }

  /** Opens `skillyard://<link>` in the running app. */
  async openLink(link: string): Promise<void> {
    await this.page.evaluate((url) => window.phone.controls.openLink(url), `skillyard://${link}`);
  }

  async readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Returns every notification that has alerted since the launch, oldest first. */
  async listNotifications() {
    return this.page.evaluate(() => window.phone.controls.notifications.getState().history);
  }
}
