import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { anonymise } from '@/utils/anonymise';

/** Sends crashes to Crashlytics from now on, and returns the function that sends an error which the app survived. */
export function startCrashReports(): (error: unknown) => void {
  const crashlytics = getCrashlytics();
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportCrash(anonymise(error), fatal));
  return (error) => recordError(crashlytics, anonymise(error));
}
