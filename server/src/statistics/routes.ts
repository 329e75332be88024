import type { Routes } from '../http/api';

export const statisticsRoutes: Routes = () => {};
