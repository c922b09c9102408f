import { RecordingLinks } from '../standIns/recorders';

export class BrowserLinks extends RecordingLinks {
  override initialUrl = new URLSearchParams(location.search).get('link');

  override openUrl(url: string): Promise<void> {
    window.open(url);
    return super.openUrl(url);
  }
}
