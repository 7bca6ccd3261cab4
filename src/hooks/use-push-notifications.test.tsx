import { buildHealth, buildNotification } from '@dev/fixtures/account';
import { buildUnpairedRig } from '@dev/fixtures/rig';
import { createId } from '@dev/fixtures/values';
import { createFakePushGateway } from '@dev/stand-ins/fake-push-gateway';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const SUBJECT_ID = createId();

const renderWithGateway = async ({
  permission,
  launchMessage,
  ...options
} = {}) => {
  const gateway = createFakePushGateway({ permission, launchMessage });
  const app = await renderApp('/settings', {
    ...options,
    adapters: { createPushGateway: gateway.createGateway },
  });
  const tapNotification = async (cause) => {
    act(() =>
      gateway.emitMessage(buildNotification({ cause, subjectId: SUBJECT_ID })),
    );
    await advanceTime();
  };
  return { ...app, gateway, tapNotification };
};

const sendNotification = async (api, notification) => {
  api.setResponse('GET /api/notifications', [notification]);
  api.emitEvent({ type: 'notification', record: notification });
  await advanceTime();
};

describe('push notifications', () => {
  it('displays a notification that the stream announces', async () => {
    const { api, gateway } = await renderWithGateway();
    const notification = buildNotification();

    await sendNotification(api, notification);

    expect(gateway.displayedNotifications).toEqual([notification]);
  });

  it('does not register on a server that sends none', async () => {
    const { api } = await renderWithGateway({
      responses: {
        'GET /api/health': buildHealth({ notificationsEnabled: false }),
      },
    });

    expect(api.listRequests('GET /api/notifications')).toEqual([]);
  });

  it.each([
    ['imageDone', `/images/${SUBJECT_ID}`],
    ['runFailed', `/runs/${SUBJECT_ID}`],
    ['nightOver', '/'],
    ['rigProblem', '/rig'],
  ])('opens the subject of %s on a tap', async (cause, expectedPathname) => {
    const { tapNotification, getPathname } = await renderWithGateway();

    await tapNotification(cause);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('opens an approval on Tonight, leaving the stacked screens', async () => {
    const { tapNotification, getSearchParams } = await renderWithGateway();
    await pressButton(/About Culmina/);

    await tapNotification('approval');

    expect(getSearchParams()).toEqual({ approvalId: SUBJECT_ID });
    expect(router.canDismiss()).toBe(false);
  });

  it('opens the subject of the notification that launched the app', async () => {
    const { getPathname } = await renderWithGateway({
      launchMessage: buildNotification({ cause: 'rigProblem' }),
    });

    expect(getPathname()).toBe('/rig');
  });

  it('opens the approval whose notification launched the app', async () => {
    const { getSearchParams } = await renderWithGateway({
      launchMessage: buildNotification({
        cause: 'approval',
        subjectId: SUBJECT_ID,
      }),
    });

    expect(getSearchParams()).toEqual({ approvalId: SUBJECT_ID });
  });

  it('asks for permission once a rig is connected', async () => {
    await renderWithGateway({ permission: 'undetermined' });

    expect(screen.getByText('5 of 5 on')).toBeOnTheScreen();
  });

  it.each([
    ['without a rig', { responses: { 'GET /api/rig': buildUnpairedRig() } }],
    ['in red light', { preferences: { redLight: true } }],
    ['a second time', { preferences: { hasRequestedNotifications: true } }],
  ])('does not ask for permission %s', async (_title, options) => {
    await renderWithGateway({ permission: 'undetermined', ...options });

    expect(screen.getByText('Not allowed yet')).toBeOnTheScreen();
  });
});
