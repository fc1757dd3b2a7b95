import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DayKey } from '../../../entities/dates';
import { Page } from './Page';

type Props = {
  /** Returns the first day of the page that is `step` pages after the visible one. */
  getPageStart: (step: number) => DayKey;
  renderPage: (pageStart: DayKey) => ReactNode;
  pageStyle?: StyleProp<ViewStyle>;
};

const STEPS = [-1, 0, 1];

/** Shows one page and keeps the previous and the next one hidden, so that a swipe only reveals them. */
export function AdjacentPages({ getPageStart, renderPage, pageStyle }: Props) {
  return STEPS.map((step) => {
    const pageStart = getPageStart(step);
    return (
      <Page key={pageStart} visible={step === 0} style={pageStyle}>
        {renderPage(pageStart)}
      </Page>
    );
  });
}
