import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

export const cloudCoverSchema = z.number().min(0).max(100);

const forecastHourSchema = z.object({
  at: timestampSchema.describe('Start of the hour'),
  cloudCoverPercent: cloudCoverSchema,
});

const cloudHourSchema = forecastHourSchema
  .extend({ source: z.enum(['rig', 'forecast']) })
  .meta({ id: 'CloudHour' });

export const weatherSchema = z
  .object({
    hours: z
      .array(cloudHourSchema)
      .describe('Oldest first; empty without data'),
  })
  .meta({ id: 'Weather' });

export const weatherOperations = {
  getWeather: {
    method: 'get',
    path: '/api/weather',
    summary: 'Get cloud cover by hour',
    response: weatherSchema,
  },
  saveForecast: {
    method: 'put',
    path: '/api/weather',
    summary: 'Replace the cloud forecast',
    body: z.object({ hours: z.array(forecastHourSchema).max(384) }),
    response: weatherSchema,
  },
} satisfies Operations;

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Weather = z.infer<typeof weatherSchema>;
