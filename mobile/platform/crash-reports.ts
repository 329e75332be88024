import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { anonymise } from '@/utils/anonymise';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

/** Sends crashes to Crashlytics from now on, and returns the function that sends an error which the app survived. */
export function startCrashReports(): (error: unknown) => void {
  const crashlytics = getCrashlytics();
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportCrash(anonymise(error), fatal));

  const reportError = (error: unknown) => recordError(crashlytics, anonymise(error));
  // Crashlytics watches a Promise library that Hermes does not use, and React Native only watches in development.
  const hermes: RejectionTracking | null = HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
  return reportError;
}
