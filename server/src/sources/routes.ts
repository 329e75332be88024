import type { Routes } from '../http/api';

export const sourceRoutes: Routes = () => {};
