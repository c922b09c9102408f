import { t } from '../../../i18n';
import { captureError, getServices } from '../../../shared/services/services';
import type { Unsubscribe } from '../../../shared/services/subscription';
import { showToast } from '../../../store/toastStore';

/** Keeps the screen awake, and guidance running if the crew turns it off or leaves the app. */
export function startBackgroundOperation(): Unsubscribe {
  const { keepAwake, location, permissions } = getServices();
  keepAwake.setEnabled(true);
  // The notification omits the destination, because it shows on the lock screen.
  const startAttempt = location
    .startBackgroundUpdates({
      title: t('guidance.background.title'),
      body: t('guidance.background.body'),
    })
    .catch((error: unknown) => {
      captureError(error);
      showToast(t('guidance.background.unavailable'), 'caution');
    });
  // Android's prompt leaves the app, and a foreground service can start only while it is visible.
  startAttempt.then(() => permissions.requestBackgroundLocation()).catch(captureError);

  return () => {
    keepAwake.setEnabled(false);
    startAttempt.then(() => location.stopBackgroundUpdates()).catch(captureError);
  };
}
