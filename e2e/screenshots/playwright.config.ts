import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../playwright.config';

export default defineConfig(endToEndConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 600_000,
  // Cameras and sheets jump to their final position, so no picture catches one on its way.
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
