import { browserParts } from '@/platform/browser-parts';
import { startApp } from '@/start-app';

startApp(browserParts(location.origin));
