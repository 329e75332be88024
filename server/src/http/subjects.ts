import { accountRoutes } from '../account/routes';
import { alertRoutes } from '../alerts/routes';
import { authRoutes } from '../auth/routes';
import { clipRoutes } from '../clips/routes';
import { incidentRoutes } from '../incidents/routes';
import { moderationRoutes } from '../moderation/routes';
import { placeRoutes } from '../places/routes';
import { postRoutes } from '../posts/routes';
import { sourceRoutes } from '../sources/routes';
import { statisticsRoutes } from '../statistics/routes';
import { watchRoutes } from '../watches/routes';
import { webRoutes } from '../web/routes';
import type { Routes } from './api';
import { healthRoutes } from './health';

export const SUBJECT_ROUTES: Routes[] = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  incidentRoutes,
  placeRoutes,
  sourceRoutes,
  watchRoutes,
  alertRoutes,
  clipRoutes,
  postRoutes,
  moderationRoutes,
  statisticsRoutes,
  webRoutes,
];
