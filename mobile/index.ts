import Constants from 'expo-constants';
import { startCrashReports } from '@/platform/crash-reports';
import { phoneParts } from '@/platform/phone-parts';
import { startApp } from '@/start-app';

startApp({ ...phoneParts(Constants.expoConfig?.extra?.apiUrl), reportError: startCrashReports() });
