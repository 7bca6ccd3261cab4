// Entry point of the threads that write images. Each export is a task that runs by name.
export { renderFramePreview } from './frame-preview.ts';
export {
  developStoredStack,
  renderStoredStack,
} from './stack/stack-outputs.ts';

/** Importing this file to run the task is all of its work. */
export function loadModules(): void {}
