import { phoneParts } from '@/platform/phone-parts';
import { startApp } from '@/start-app';
import { phonePush } from './app-parts/phone-push';

startApp({ ...phoneParts(process.env.EXPO_PUBLIC_API_URL ?? '', phonePush()), reportError: console.error });
