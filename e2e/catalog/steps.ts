import { expect } from '@playwright/test';

import type {
  CommonState,
  StandInContext,
  StandInView,
  Step,
} from './catalog.types.ts';

export const RECORD_STATES: CommonState[] = ['loading', 'error', 'offline'];
export const LIST_STATES: CommonState[] = [...RECORD_STATES, 'empty'];
export const ALL_STATES: CommonState[] = [...LIST_STATES, 'rig-unreachable'];

export function pressButton(
  name: string | RegExp,
  role: 'button' | 'switch' | 'tab' = 'button',
): Step {
  return ({ page }) =>
    page.getByRole(role, { name, exact: true }).first().click();
}

export function fillField(label: string, text: string): Step {
  return ({ page }) => page.getByLabel(label, { exact: true }).fill(text);
}

export function scrollToText(text: string): Step {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .first()
      .evaluate((element) => element.scrollIntoView());
}

/** A list of objects requests its thumbnails only after a delay. */
export const waitForFirstThumbnail: Step = ({ page }) =>
  page.getByRole('button').locator('img').first().waitFor();

export const confirmDialog: Step = ({ page }) =>
  page.getByRole('alertdialog').getByRole('button').last().click();

function refuseCommand(reason: string): Step<StandInContext> {
  return async ({ api }) => {
    await expect.poll(() => api.commands.at(-1)?.state).toBe('pending');
    api.refuseCommand(reason);
  };
}

/** The running and the refused state of the command that `view.steps` send. */
export function createCommandViews(
  view: StandInView,
  refusalReason: string,
): StandInView[] {
  const { name, steps = [] } = view;
  return [
    {
      ...view,
      name: `${name}-running`,
      exitSteps: [refuseCommand(refusalReason), pressButton('Dismiss')],
    },
    {
      ...view,
      name: `${name}-refused`,
      steps: [...steps, refuseCommand(refusalReason)],
      expectedText: refusalReason,
      exitSteps: [pressButton('Dismiss')],
    },
  ];
}
