import { RecordingClipboard } from '../standIns/recorders';

export class BrowserClipboard extends RecordingClipboard {
  override setText(text: string): void {
    super.setText(text);
    // The browser can refuse the permission, as headless Chromium does by default.
    navigator.clipboard.writeText(text).catch(console.warn);
  }
}
