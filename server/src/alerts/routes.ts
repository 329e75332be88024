import type { Routes } from '../http/api';

export const alertRoutes: Routes = () => {};
