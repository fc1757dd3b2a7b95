import type { createStandIns } from '../standIns/createStandIns';

/** What the phone page exposes to the control panel and to Playwright. */
export type PhoneHandle = {
  controls: ReturnType<typeof createStandIns>['controls'];
  setFontScale(value: number): void;
};

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}
