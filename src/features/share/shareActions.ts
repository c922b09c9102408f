import { captureError, getServices } from '../../shared/services/services';
import type { ShareOutcome } from '../../shared/services/system';
import { enqueueShareEvent, type SharedPosition } from '../../store/shareEventStore';

export interface ShareMessage {
  text: string;
  /** What the share event records. */
  position: SharedPosition;
}

/** Opens the system share sheet, and logs the event only if the user sends the message. */
export async function shareMessage({
  text,
  position,
}: ShareMessage): Promise<ShareOutcome | 'failed'> {
  const { share, crashReporter } = getServices();
  try {
    const outcome = await share.shareText(text);
    crashReporter.addBreadcrumb(outcome === 'shared' ? 'share.sent' : 'share.cancelled');
    if (outcome === 'shared') {
      enqueueShareEvent(position);
    }
    return outcome;
  } catch {
    // The cause is omitted because a native error can quote the text, which holds coordinates.
    captureError(new Error('ShareService.shareText() rejected'));
    return 'failed';
  }
}

export function copyMessage({ text, position }: ShareMessage): void {
  const { clipboard, crashReporter } = getServices();
  clipboard.setText(text);
  crashReporter.addBreadcrumb('share.copied');
  enqueueShareEvent(position);
}
