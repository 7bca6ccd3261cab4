// Entry point of the worker threads. Each export is a task that `WorkerPool` runs by name.
export {
  addToCombination,
  finishCombination,
} from './calibration/combine-frames.ts';
export { loadCalibrationFrame } from './calibration/load-calibration-frame.ts';
export { planCalibration } from './calibration/plan-calibration.ts';
export { inspectFrame } from './quality/inspect-frame.ts';
export { accumulateStrip } from './stack/accumulate-strip.ts';
export { alignLight } from './stack/align-light.ts';
export { loadLight } from './stack/load-light.ts';
