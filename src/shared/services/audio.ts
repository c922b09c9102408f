export interface SpeechService {
  /** Queues `text` after any utterance in progress. */
  speak(text: string): void;
  /** Stops the current utterance and clears the queue. */
  stop(): void;
}

export interface ToneService {
  play(): void;
}
