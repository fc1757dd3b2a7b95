import type { Phone } from './Phone';

type Measurement = {
  /** Runs before each sample and is not timed. */
  prepare?(sampleIndex: number): Promise<unknown>;
  /** Is timed, and must wait for its visible result. */
  run(sampleIndex: number): Promise<unknown>;
  sampleCount?: number;
};

/** Slows the page's CPU by a factor of 4, to the speed of a low-end phone. The setting outlasts `phone.launch()`. */
export async function throttleCpu({ page }: Phone): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
}

/** Resolves in the first animation frame that contains `text`. Playwright's `expect` polls too slowly for timing. */
export async function waitForText({ page }: Phone, text: string): Promise<void> {
  await page.waitForFunction((expectedText) => document.body.textContent?.includes(expectedText), text);
}

export async function measureDuration(label: string, { prepare, run, sampleCount = 7 }: Measurement): Promise<void> {
  const durationsMs: number[] = [];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    await prepare?.(sampleIndex);
    const startTime = performance.now();
    await run(sampleIndex);
    durationsMs.push(performance.now() - startTime);
  }
  reportDurations(label, durationsMs);
}

export function reportDurations(label: string, durationsMs: number[]): void {
  const sorted = durationsMs.map(Math.round).sort((first, second) => first - second);
  const median = sorted[Math.floor(sorted.length / 2)];
  console.log(`${label}: median ${median} ms, min ${sorted[0]} ms, max ${sorted.at(-1)} ms, ${sorted.length} samples`);
}
