import type { Routes } from '../http/api';

export const clipRoutes: Routes = () => {};
