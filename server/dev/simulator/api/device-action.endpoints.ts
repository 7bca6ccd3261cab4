import { buildAutofocusReport, runAutofocus } from '../devices/autofocus.ts';
import { coolSensor, warmSensor } from '../devices/camera.ts';
import { listConnectionIssues } from '../devices/connection.ts';
import { listFilters, moveFilterWheel } from '../devices/filter-wheel.ts';
import {
  moveCover,
  setPanelBrightness,
  setPanelLight,
} from '../devices/flat-panel.ts';
import { moveFocuserTo } from '../devices/focuser.ts';
import { beginGuiding, endGuiding } from '../devices/guider.ts';
import { buildGuideGraph } from '../devices/guider-info.ts';
import { moveRotatorTo } from '../devices/rotator.ts';
import { cancelOperation, startOperation, startTask } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import {
  booleanParameter,
  type Endpoints,
  integerParameter,
  numberParameter,
  parseParameters,
  type RequestParameters,
} from './endpoint.ts';
import { Refusal, requireDevice } from './envelope.ts';

/** Checks the camera, and cancels the temperature change in progress. */
function prepareCooler(rig: Rig, parameters: RequestParameters) {
  const request = parseParameters(parameters, {
    temperature: numberParameter,
    minutes: numberParameter,
    cancel: booleanParameter,
  });
  requireDevice(rig, 'camera');
  if (!rig.settings.equipment.hasCooler)
    throw new Refusal(409, 'Camera has no temperature control');
  cancelOperation(rig, 'temperature');
  return request;
}

export const DEVICE_ACTION_ENDPOINTS: Endpoints = {
  '/equipment/camera/cool': (rig, parameters) => {
    const { temperature, minutes, cancel } = prepareCooler(rig, parameters);
    if (cancel) return 'Cooling canceled';
    void startOperation(rig, 'temperature', (signal) =>
      coolSensor(rig, temperature, minutes, signal),
    );
    return 'Cooling started';
  },

  '/equipment/camera/warm': (rig, parameters) => {
    const { minutes, cancel } = prepareCooler(rig, parameters);
    if (cancel) return 'Warming canceled';
    void startOperation(rig, 'temperature', (signal) =>
      warmSensor(rig, minutes, signal),
    );
    return 'Warming started';
  },

  '/equipment/focuser/auto-focus': (rig, parameters) => {
    const { cancel } = parseParameters(parameters, {
      cancel: booleanParameter,
    });
    if (cancel) cancelOperation(rig, 'autofocus');
    else
      void startOperation(rig, 'autofocus', (signal) =>
        runAutofocus(rig, signal),
      );

    // The refusal neither prevents the run nor replaces the text.
    const response = cancel ? 'Autofocus canceled' : 'Autofocus started';
    const [issue] = listConnectionIssues(rig, 'focuser');
    if (issue) throw new Refusal(409, issue, response);
    return response;
  },

  '/equipment/focuser/last-af': ({ focuser }) => {
    if (!focuser.lastAutofocus) throw new Refusal(500, 'No AF available');
    return buildAutofocusReport(focuser.lastAutofocus);
  },

  '/equipment/focuser/move': (rig, parameters) => {
    const { position } = parseParameters(parameters, {
      position: integerParameter,
    });
    requireDevice(rig, 'focuser');
    void startTask(rig, (signal) => moveFocuserTo(rig, position, signal));
    return 'Move started';
  },

  '/equipment/filterwheel/change-filter': (rig, parameters) => {
    const { filterId } = parseParameters(parameters, {
      filterId: integerParameter,
    });
    requireDevice(rig, 'filterwheel');
    if (!listFilters(rig)[filterId])
      throw new Refusal(409, 'Filter not available');
    void startTask(rig, (signal) => moveFilterWheel(rig, filterId, signal));
    return 'Filter changed';
  },

  '/equipment/guider/start': async (rig, parameters) => {
    const { calibrate } = parseParameters(parameters, {
      calibrate: booleanParameter,
    });
    requireDevice(rig, 'guider');
    await startTask(rig, (signal) => beginGuiding(rig, calibrate, signal));
    return 'Guiding started';
  },

  '/equipment/guider/stop': (rig) => {
    requireDevice(rig, 'guider');
    endGuiding(rig);
    return 'Guiding stopped';
  },

  '/equipment/guider/graph': buildGuideGraph,

  '/equipment/rotator/move': (rig, parameters) => {
    const { position } = parseParameters(parameters, {
      position: numberParameter,
    });
    requireDevice(rig, 'rotator');
    void startTask(rig, (signal) => moveRotatorTo(rig, position, signal));
    return 'Rotator move started';
  },

  '/equipment/flatdevice/set-light': (rig, parameters) => {
    const { on } = parseParameters(parameters, { on: booleanParameter });
    requireDevice(rig, 'flatdevice');
    setPanelLight(rig, on);
    return 'Flatdevice light set';
  },

  '/equipment/flatdevice/set-cover': (rig, parameters) => {
    const { closed } = parseParameters(parameters, {
      closed: booleanParameter,
    });
    requireDevice(rig, 'flatdevice');
    void startTask(rig, (signal) =>
      moveCover(rig, closed ? 'Closed' : 'Open', signal),
    );
    return 'Flatdevice cover set';
  },

  '/equipment/flatdevice/set-brightness': (rig, parameters) => {
    const { brightness } = parseParameters(parameters, {
      brightness: integerParameter,
    });
    requireDevice(rig, 'flatdevice');
    setPanelBrightness(rig, brightness);
    return 'Flatdevice brightness set';
  },
};
