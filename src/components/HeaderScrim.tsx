import { PictureScrim } from './PictureScrim';

/** Darkens the top of a full-screen picture, so that a FloatingHeader stays readable. */
export const HeaderScrim = () => (
  <PictureScrim className="top-0 h-28 rotate-180 opacity-90" />
);
