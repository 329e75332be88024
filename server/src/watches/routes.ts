import type { Routes } from '../http/api';

export const watchRoutes: Routes = () => {};
