import { launchApp } from '../harness/fixtures.ts';
import type { FeatureArea, Step } from './catalog.types.ts';
import { confirmDialog, fillField, pressButton } from './steps.ts';

const selectHostedServer = pressButton('Hosted', 'tab');
const fillEmail = fillField('E-mail', 'observer@example.org');

const restartWithoutHostedServer: Step = async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('hosted-server-url', ''));
  await launchApp(page, '/sign-in');
};

/** The first view ends the session, which the others require. */
export const SIGN_IN_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'sign-in',
      path: '/settings',
      steps: [pressButton('Sign out'), confirmDialog],
      expectedText: 'Server address',
      isMain: true,
    },
    {
      name: 'sign-in-refused',
      path: '/sign-in',
      steps: [
        selectHostedServer,
        fillEmail,
        fillField('Password', 'wrong-password'),
        pressButton('Sign in'),
        ({ page }) => page.getByRole('alert').waitFor(),
      ],
    },
    {
      name: 'sign-in-create-account',
      path: '/sign-in',
      steps: [pressButton('Create account')],
      expectedText: 'Invitation code',
    },
    {
      name: 'sign-in-request-access',
      path: '/sign-in',
      steps: [selectHostedServer, pressButton('Request access')],
      expectedText: 'private beta',
    },
  ],
  standInViews: [
    {
      name: 'sign-in-request-sent',
      path: '/sign-in',
      steps: [
        selectHostedServer,
        pressButton('Request access'),
        fillEmail,
        pressButton('Request access'),
      ],
      expectedText: 'Request sent',
    },
    {
      name: 'sign-in-no-hosted-service',
      path: '/sign-in',
      steps: [restartWithoutHostedServer, selectHostedServer],
      expectedText: 'No hosted service',
    },
  ],
};
