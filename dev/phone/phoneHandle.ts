import type { StandInControls } from '../standIns/createStandIns';

/** What the phone page exposes to the control panel and to Playwright. */
export type PhoneHandle = {
  controls: StandInControls;
  setFontScale(value: number): void;
};

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}
