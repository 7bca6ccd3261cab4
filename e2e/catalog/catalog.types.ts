import type { Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/browser/preview-controls.types.ts';
import type {
  StandInApi,
  StandInResponses,
} from '../../dev/stand-ins/api/stand-in-api.ts';

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export interface PageContext {
  page: Page;
}

export interface StandInContext extends PageContext {
  api: StandInApi;
}

export type Step<Context = PageContext> = (context: Context) => unknown;

/** A state that one condition of the server or the network causes on many screens. */
export type CommonState =
  'loading' | 'error' | 'empty' | 'rig-unreachable' | 'offline';

/** The values of the placeholders in a view's path. */
export type RecordIds = Record<
  'frameId' | 'imageId' | 'runId' | 'sequenceId',
  string
>;

/** A screen, sheet or dialog in one state, and how to open it. */
export interface View<Context = PageContext> {
  /** Unique. That of a sheet ends in "-sheet", and that of a dialog in "-dialog". */
  name: string;
  /** May hold placeholders for RecordIds, such as "{frameId}". */
  path: string;
  steps?: Step<Context>[];
  /** Text that shows once the view has rendered. */
  expectedText?: string | RegExp;
  /** The accessible name of the photograph or map that must not be blank. */
  pictureName?: string | RegExp;
  /** Teardown steps that reset state which would persist into the next view. */
  exitSteps?: Step<Context>[];
}

/** A view of an account with a finished image, a running night and a pending approval. */
export interface ContentView extends View {
  commonStates?: CommonState[];
  /** Whether it is also captured at other sizes and with long names. */
  isMain?: boolean;
}

/** A view that needs the stand-in API. */
export interface StandInView extends View<StandInContext> {
  /** Overrides of the sample account's responses. */
  responses?: StandInResponses;
}

export interface FeatureArea {
  contentViews: ContentView[];
  standInViews: StandInView[];
}
