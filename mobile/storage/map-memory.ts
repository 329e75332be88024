import { latSchema, lngSchema } from '@machiakari/core/api/common';
import { z } from 'zod';
import { storedValue } from './stored-value';

export const lastViewpoint = storedValue(
  'last-viewpoint',
  z.object({ lat: latSchema, lng: lngSchema, zoom: z.number() }),
);

export const introductionRead = storedValue('introduction-read', z.boolean());
