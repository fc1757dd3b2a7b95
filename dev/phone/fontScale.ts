// Emulates the phone's text size setting, which react-native-web fixes at 1.
import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

let fontScale = 1;
const observer = new MutationObserver(scaleTextElements);

// Registered before the app's listeners, so that `useWindowDimensions` reads the emulated value.
Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => Object.assign(window, { fontScale }));

export function setFontScale(value: number): void {
  fontScale = value;
  // Dimensions emits a change only if the stored value differs from a new measurement.
  Object.assign(Dimensions.get('window'), { fontScale: NaN });
  window.visualViewport?.dispatchEvent(new Event('resize'));

  scaleTextElements();
  if (fontScale === 1) {
    observer.disconnect();
  } else {
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
  }
}

function scaleTextElements(): void {
  const { classList } = document.documentElement;
  classList.remove('font-scaled');
  const measurements = listTextElements().map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${multiplier})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
    element.dataset.fontScaled = '';
  }
  classList.toggle('font-scaled', fontScale !== 1);
}

function listTextElements(): HTMLElement[] {
  return [...document.body.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text),
  );
}

/** Reads the limit from React's tree, because the scaling props do not reach the DOM. */
function getMaxMultiplier(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}
