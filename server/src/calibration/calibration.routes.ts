import { defineRoutes } from '../http/route.ts';
import { getCalibrationLibrary } from './calibration.repository.ts';
import { calibrationOperations } from './calibration.schemas.ts';
import { deleteCalibrationSet } from './calibration.service.ts';

export const calibrationRoutes = defineRoutes(calibrationOperations, {
  getCalibrationLibrary: ({ database }, { accountId }) =>
    getCalibrationLibrary(database, accountId),
  deleteCalibrationSet: (context, { accountId, params }) =>
    deleteCalibrationSet(context, accountId, params.id),
});
