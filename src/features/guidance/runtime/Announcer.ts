import { getServices } from '../../../shared/services/services';
import type { Place } from '../../../shared/types/place';
import { useSettingsStore } from '../../../store/settingsStore';
import type { Prompt } from '../core/types';
import { formatPromptSpeech } from '../text/promptSpeech';

/** About the time that a warning takes to say. */
const WARNING_DURATION_MS = 2500;

/** Plays prompts and warnings unless the crew has muted them. */
export class Announcer {
  private lastWarningAt = -Infinity;

  constructor(private readonly destination: Place) {}

  playPrompt(prompt: Prompt): void {
    const text = formatPromptSpeech(prompt, this.destination, useSettingsStore.getState().units);
    switch (prompt.type) {
      case 'followRoad':
        return speakUnlessMuted(text);
      case 'exemptionWarning':
        return this.playWarning(text);
      default:
        return this.playAlert(text);
    }
  }

  /** Queues `text`, and keeps the next alert from cutting it off. */
  playWarning(text: string): void {
    this.lastWarningAt = Date.now();
    speakUnlessMuted(text);
  }

  /** An alert replaces earlier speech, because its distance is right only now. */
  private playAlert(text: string): void {
    if (useSettingsStore.getState().isMuted) {
      return;
    }
    const { speech, tone } = getServices();
    if (Date.now() - this.lastWarningAt >= WARNING_DURATION_MS) {
      speech.stop();
    }
    tone.play();
    speech.speak(text);
  }
}

function speakUnlessMuted(text: string): void {
  if (!useSettingsStore.getState().isMuted) {
    getServices().speech.speak(text);
  }
}
