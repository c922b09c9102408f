import { expect, test, type Page } from '@playwright/test';
import { basename, resolve } from 'node:path';
import type { MapTheme } from '../../../src/shared/constants/theme';
import { listSeriousViolations } from '../../support/accessibility';
import { setSafeAreaInsets } from '../../support/app';
import { PORTRAIT_DISPLAYS, type Display } from './displays';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../screenshots');
/** A new size reaches the camera through a layout measurement and a render, a frame or two each. */
const SETTLED_FRAME_COUNT = 6;

/**
 * A browser has no system font scale. This enlarges what a phone would: every text except icons
 * and an `AppText` with `allowFontScaling={false}`.
 */
const LARGE_TEXT_CSS = `
  input, [dir="auto"]:not([aria-hidden], [data-testid="unscaled-text"], [dir="auto"] *) { zoom: 1.3; }
`;

/** Saves a picture of the current state on each display, and fails on a serious axe violation. */
export async function captureState(
  page: Page,
  stateName: string,
  displays = PORTRAIT_DISPLAYS,
): Promise<void> {
  const areaName = basename(test.info().file, '.screens.ts');
  for (const display of displays) {
    const path = resolve(OUTPUT_DIRECTORY, areaName, formatFileName(stateName, display));
    await captureDisplay(page, display, path);
  }
  expect.soft(await listSeriousViolations(page), `axe on ${stateName}`).toEqual([]);
}

/** For a state that times out, or that a resize ends: `enterState` runs again on each display. */
export async function captureTransientState(
  page: Page,
  stateName: string,
  enterState: () => Promise<void>,
  displays = PORTRAIT_DISPLAYS,
): Promise<void> {
  for (const display of displays) {
    await applyDisplay(page, display);
    await waitUntilMapIsDrawn(page);
    await enterState();
    await captureState(page, stateName, [display]);
  }
}

export async function captureDisplay(page: Page, display: Display, path: string): Promise<void> {
  await applyDisplay(page, display);
  const styleTag = display.hasLargeText
    ? await page.addStyleTag({ content: LARGE_TEXT_CSS })
    : null;
  await waitUntilMapIsDrawn(page);
  const isConsole = page.url().includes('/console');
  await page.screenshot({ path, fullPage: isConsole });
  await styleTag?.evaluate(tag => tag.parentNode?.removeChild(tag));
}

export async function setMapTheme(page: Page, theme: MapTheme): Promise<void> {
  await page.evaluate(mapTheme => window.previewStores.settings.setState({ mapTheme }), theme);
}

async function applyDisplay(
  page: Page,
  { width, height, insets, mapTheme }: Display,
): Promise<void> {
  await setSafeAreaInsets(page, insets);
  await waitForTransitions(page);
  await page.setViewportSize({ width, height });
  if (mapTheme) {
    await setMapTheme(page, mapTheme);
  }
}

/** The safe-area library notices new insets at the end of a CSS transition. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(
    () => !document.getAnimations().some(animation => animation instanceof CSSTransition),
  );
}

async function waitUntilMapIsDrawn(page: Page): Promise<void> {
  await page.waitForFunction(
    counter => {
      const busyMap = document.querySelector(
        '[data-testid="map"][aria-busy="true"]:not([aria-hidden="true"] *)',
      );
      counter.idleFrameCount = busyMap ? 0 : counter.idleFrameCount + 1;
      return counter.idleFrameCount >= counter.requiredFrameCount;
    },
    { idleFrameCount: 0, requiredFrameCount: SETTLED_FRAME_COUNT },
    { polling: 'raf' },
  );
}

/** Returns e.g. "approach.360x640.night.large-text.png". */
function formatFileName(stateName: string, display: Display): string {
  const { width, height, mapTheme, hasLargeText } = display;
  return [stateName, `${width}x${height}`, mapTheme, hasLargeText && 'large-text', 'png']
    .filter(Boolean)
    .join('.');
}
