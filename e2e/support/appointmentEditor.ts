import { expect, type Locator, type Page } from '@playwright/test';
import moment from 'moment';

import type { DayKey } from '../../src/entities/dates';

/** The Appointment editor that is open in `page`. */
export class AppointmentEditor {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async fillField(label: 'Title' | 'Location' | 'Description', text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  async setDate(label: 'Start' | 'End', day: DayKey): Promise<void> {
    await this.getButton(new RegExp(`^${label} date`)).click();
    await this.selectDay(`${label} date`, day);
  }

  /** `time` is "HH:mm", in steps of five minutes. */
  async setTime(label: 'Start' | 'End', time: string): Promise<void> {
    const { hours, minutes } = moment(time, 'HH:mm').toObject();
    await this.getButton(new RegExp(`^${label} time`)).click();
    await this.page.getByRole('radio', { name: `${hours} o’clock`, exact: true }).click();
    await this.page.getByRole('radio', { name: `${minutes} minutes`, exact: true }).click();
    await this.closeSheet();
  }

  async repeatWeekly({ extraWeekdays, until }: { extraWeekdays: string[]; until: DayKey }): Promise<void> {
    await this.getButton(/^Repeat/).click();
    await this.page.getByRole('tab', { name: 'Weekly' }).click();
    for (const name of extraWeekdays) await this.page.getByRole('checkbox', { name }).click();
    await this.getButton(/^Until/).click();
    await this.selectDay('Repeat until', until);
    await this.closeSheet();
  }

  async addInvitees(...names: string[]): Promise<void> {
    await this.getButton(/^Invitees/).click();
    for (const name of names) {
      await this.page.getByRole('searchbox').fill(name);
      await this.page.getByRole('checkbox', { name }).click();
    }
    await this.closeSheet();
  }

  async closeSheet(): Promise<void> {
    await this.getButton(/^Done/).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async pressSave(): Promise<void> {
    await this.getButton('Save').click();
    // A finger leaves no hover state behind.
    await this.page.mouse.move(0, 0);
  }

  private async selectDay(sheetTitle: string, day: DayKey): Promise<void> {
    const sheet = this.page.getByRole('dialog', { name: sheetTitle });
    const shownMonth = moment(await sheet.getByText(/^\w+ \d{4}$/).textContent(), 'MMMM YYYY');
    const monthCount = moment(day).startOf('month').diff(shownMonth, 'months');
    const arrow = sheet.getByRole('button', { name: monthCount > 0 ? 'Next month' : 'Previous month' });
    for (let index = 0; index < Math.abs(monthCount); index += 1) await arrow.click();
    await sheet.getByRole('radio', { name: moment(day).format('dddd D MMMM') }).click();
    await expect(sheet).toBeHidden();
  }
}
