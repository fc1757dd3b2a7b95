import { Activity, type ReactNode } from 'react';

import type { DayKey } from '../../../entities/dates';

type Props = {
  /** Returns the first day of the page that is `step` pages after the visible one. */
  getPageStart: (step: number) => DayKey;
  renderPage: (pageStart: DayKey) => ReactNode;
};

const STEPS = [-1, 0, 1];

/**
 * Shows one page and renders the previous and the next one hidden, at idle priority, so that a swipe only reveals them.
 * `renderPage` should return a memoized component whose props do not change when it becomes visible.
 */
export function AdjacentPages({ getPageStart, renderPage }: Props) {
  return STEPS.map((step) => {
    const pageStart = getPageStart(step);
    return (
      <Activity key={pageStart} mode={step === 0 ? 'visible' : 'hidden'}>
        {renderPage(pageStart)}
      </Activity>
    );
  });
}
