import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { CrashReporter } from '../shared/services/system';

const BREADCRUMB_CATEGORY = 'clearway';

/**
 * Keeps only fields that cannot hold a position or an address. An error's message can quote either,
 * so a report identifies the error by its type and stack.
 */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const exceptions = event.exception?.values ?? [];
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    breadcrumbs: event.breadcrumbs,
    exception: {
      values: exceptions.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}

/** Reports nothing while `dsn` is empty. */
export function createCrashReporter(dsn: string, appVersion: string): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `clearway@${appVersion}`,
      // The native SDKs queue events on disk, and their events bypass the two hooks below.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      beforeBreadcrumb: breadcrumb =>
        breadcrumb.category === BREADCRUMB_CATEGORY ? breadcrumb : null,
      beforeSend: redactEvent,
    });
  }
  return {
    captureError: error => void Sentry.captureException(error),
    addBreadcrumb: message => Sentry.addBreadcrumb({ category: BREADCRUMB_CATEGORY, message }),
  };
}
