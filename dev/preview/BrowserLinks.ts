import { RecordingLinks } from '../standIns/recorders';

/** Opens URLs in a new tab, and takes deep links from `?link=` and from dev/public/sso.html. */
export class BrowserLinks extends RecordingLinks {
  override initialUrl = new URLSearchParams(location.search).get('link');
  private readonly channel = new BroadcastChannel('clearway-links');

  constructor() {
    super();
    this.channel.onmessage = event => this.incomingUrls.emit(String(event.data));
  }

  override openUrl(url: string): Promise<void> {
    window.open(url);
    return super.openUrl(url);
  }
}
