export { renderSkyImage as default } from './render-sky-image.ts';
