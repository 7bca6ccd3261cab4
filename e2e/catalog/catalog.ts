import { DEVICES_AREA } from './devices.views.ts';
import { GALLERY_AREA } from './gallery.views.ts';
import { PLAN_AREA } from './plan.views.ts';
import { SETTINGS_AREA } from './settings.views.ts';
import { SIGN_IN_AREA } from './sign-in.views.ts';
import { SKY_AREA } from './sky.views.ts';
import { TELESCOPE_AREA } from './telescope.views.ts';
import { TONIGHT_AREA } from './tonight.views.ts';

const SIGNED_IN_AREAS = [
  TONIGHT_AREA,
  TELESCOPE_AREA,
  DEVICES_AREA,
  PLAN_AREA,
  SKY_AREA,
  GALLERY_AREA,
  SETTINGS_AREA,
];

/** Chromium has no motion sensors, and the toast that says so would cover later views. */
export const CATALOG_PREFERENCES = { followPhone: false };

/** In visiting order: the app starts signed in, and ends signed out. */
export const CONTENT_VIEWS = [...SIGNED_IN_AREAS, SIGN_IN_AREA].flatMap(
  ({ contentViews }) => contentViews,
);

export const SIGNED_IN_STAND_IN_VIEWS = SIGNED_IN_AREAS.flatMap(
  ({ standInViews }) => standInViews,
);
