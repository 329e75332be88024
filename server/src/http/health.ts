import { z } from 'zod';
import type { Routes } from './api';

export const healthRoutes: Routes = (api, { pool }) => {
  api.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await pool.query('select 1');
    return { status: 'ok' as const };
  });
};
