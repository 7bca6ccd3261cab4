import { defineRoutes } from '../http/route.ts';
import { weatherOperations } from './weather.schemas.ts';
import { getWeather, saveForecast } from './weather.service.ts';

export const weatherRoutes = defineRoutes(weatherOperations, {
  getWeather: (context, { accountId }) => getWeather(context, accountId),
  saveForecast: (context, { accountId, body }) =>
    saveForecast(context, accountId, body.hours),
});
