import type { Routes } from '../http/api';

export const webRoutes: Routes = () => {};
