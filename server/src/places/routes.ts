import type { Routes } from '../http/api';

export const placeRoutes: Routes = () => {};
