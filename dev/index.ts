import Constants from 'expo-constants';
import { phoneParts } from '@/platform/phone-parts';
import { startApp } from '@/start-app';
import { apiUrlOn } from './app-parts/api-url';
import { phonePush } from './app-parts/phone-push';

const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

startApp({ ...phoneParts(apiUrlOn(bundlerHost), phonePush()), reportError: console.error });
