import type { SpeechService, ToneService } from '../../src/shared/services/audio';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import type {
  Breadcrumb,
  ClipboardService,
  CrashReporter,
  KeepAwakeService,
  LinkService,
  ShareOutcome,
  ShareService,
} from '../../src/shared/services/system';
import { Emitter } from '../../src/shared/utils/Emitter';

export class RecordingSpeech implements SpeechService {
  readonly utterances: string[] = [];
  stopCount = 0;

  speak(text: string): void {
    this.utterances.push(text);
  }

  stop(): void {
    this.stopCount += 1;
  }
}

export class RecordingTone implements ToneService {
  playCount = 0;

  play(): void {
    this.playCount += 1;
  }
}

export class RecordingShare implements ShareService {
  readonly sharedTexts: string[] = [];
  outcome: ShareOutcome = 'shared';

  shareText(text: string): Promise<ShareOutcome> {
    this.sharedTexts.push(text);
    return Promise.resolve(this.outcome);
  }
}

export class RecordingClipboard implements ClipboardService {
  text = '';

  setText(text: string): void {
    this.text = text;
  }
}

export class RecordingLinks implements LinkService {
  readonly incomingUrls = new Emitter<string>();
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }

  watchUrls(onUrl: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(onUrl);
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }
}

export class RecordingKeepAwake implements KeepAwakeService {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

export class RecordingCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  readonly breadcrumbs: Breadcrumb[] = [];

  captureError(error: unknown): void {
    this.errors.push(error);
  }

  addBreadcrumb(breadcrumb: Breadcrumb): void {
    this.breadcrumbs.push(breadcrumb);
  }
}
