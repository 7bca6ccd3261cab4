import { buildHealth, SESSION, SESSION_TOKENS } from '@dev/fixtures/account';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillFields, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import { SESSION_STORAGE_KEY } from '@/services/session.service';
import { redLightColors } from '@/theme/tokens';

const LOGIN_ROUTE = 'POST /api/auth/login';
const CREDENTIAL_FIELDS = {
  'E-mail': 'you@example.org',
  Password: 'long-enough-password',
};

const renderSignIn = (options) => renderApp('/', { session: null, ...options });

const renderOwnServerForm = async () => {
  const app = await renderSignIn();
  await pressButton('Own server', 'tab');
  await fillFields({
    'Server address': 'astro-pc.local:4400',
    ...CREDENTIAL_FIELDS,
  });
  return app;
};

describe('signing in', () => {
  it('guards every other route', async () => {
    const { getPathname } = await renderApp('/rig', { session: null });

    expect(getPathname()).toBe('/sign-in');
  });

  it('signs in to the hosted service and opens Tonight', async () => {
    const { api, getPathname } = await renderSignIn();
    await fillFields(CREDENTIAL_FIELDS);

    await pressButton('Sign in');

    expect(api.listRequests(LOGIN_ROUTE)).toMatchObject([
      { origin: 'https://hosted.culmina.test' },
    ]);
    expect(getPathname()).toBe('/');
  });

  it('normalizes the address and the e-mail, but not the password', async () => {
    const { api } = await renderOwnServerForm();
    await fillFields({
      'Server address': ' Astro-PC.local:4400/ ',
      'E-mail': ' You@Example.org ',
      Password: ' Secret ',
    });

    await pressButton('Sign in');

    expect(api.listRequests(LOGIN_ROUTE)).toMatchObject([
      {
        origin: 'http://astro-pc.local:4400',
        body: { email: 'you@example.org', password: ' Secret ' },
      },
    ]);
  });

  it('keeps the session in secure storage', async () => {
    const { adapters } = await renderOwnServerForm();

    await pressButton('Sign in');

    const storedSession = JSON.parse(
      await adapters.secureStorage.getItem(SESSION_STORAGE_KEY),
    );
    expect(storedSession).toEqual({
      ...SESSION_TOKENS,
      serverUrl: 'http://astro-pc.local:4400',
      mode: 'self',
    });
  });

  it('contacts no public address over http', async () => {
    const { api } = await renderOwnServerForm();
    await fillFields({ 'Server address': 'http://astro.example.org' });

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use https/);
    expect(api.listRequests('GET /api/health')).toEqual([]);
  });

  it.each([
    ['is down', (api) => api.setReachable(false), /^Server not reachable$/],
    [
      'hangs',
      (api) => api.hangRoute('GET /api/health'),
      /^Server not reachable$/,
    ],
    [
      'is behind a failing proxy',
      (api) => api.failRoute('GET /api/health', 502),
      /^Server not reachable$/,
    ],
    [
      'is another program',
      (api) => api.setResponse('GET /api/health', '<html>'),
      /^No Culmina server/,
    ],
    [
      'is too old',
      (api) =>
        api.setResponse(
          'GET /api/health',
          buildHealth({ apiVersion: 0, version: '0.9.0' }),
        ),
      /too old \(0\.9\.0\)/,
    ],
  ])(
    'names the cause and withholds the password when the server %s',
    async (_title, injectFault, expectedMessage) => {
      const { api } = await renderOwnServerForm();
      injectFault(api);

      await pressButton('Sign in');
      await advanceTime(10_000);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(api.listRequests(LOGIN_ROUTE)).toEqual([]);
    },
  );

  it('reports an unreachable hosted service', async () => {
    const { api } = await renderSignIn();
    await fillFields(CREDENTIAL_FIELDS);
    api.setReachable(false);

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Server not reachable');
  });

  it('succeeds on a second try without retyping', async () => {
    const { api, getPathname } = await renderOwnServerForm();
    api.setReachable(false);
    await pressButton('Sign in');
    api.setReachable(true);

    await pressButton('Sign in');

    expect(getPathname()).toBe('/');
  });

  it('reports bad credentials', async () => {
    const { api } = await renderOwnServerForm();
    api.failRoute(LOGIN_ROUTE, 401, {
      code: 'invalid_credentials',
      message: 'Wrong e-mail or password.',
    });

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Wrong e-mail or password.',
    );
  });

  it('returns with the server address after the session has expired', async () => {
    const api = createStandInApi();
    api.expireAccessToken();
    api.failRoute('POST /api/auth/refresh', 401);

    await renderApp('/settings', { api });

    expect(
      screen.getByText('Your session has ended. Sign in again.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
      SESSION.serverUrl,
    );
  });

  it('opens when the stored session is unreadable', async () => {
    const { getPathname } = await renderApp('/', {
      adapters: {
        secureStorage: createMemoryStorage({ [SESSION_STORAGE_KEY]: '{' }),
      },
    });

    expect(getPathname()).toBe('/sign-in');
  });

  it('offers red light', async () => {
    await renderSignIn();

    await pressButton('Turn red light on');

    expect(screen.getByText('Culmina')).toHaveStyle({
      color: redLightColors.text,
    });
  });
});

describe('a build without a hosted service', () => {
  it('opens on Own server', async () => {
    await renderSignIn({ adapters: { hostedServerUrl: null } });

    expect(screen.getByRole('tab', { name: 'Own server' })).toBeSelected();
  });

  it('says so under Hosted', async () => {
    await renderSignIn({ adapters: { hostedServerUrl: null } });

    await pressButton('Hosted', 'tab');

    expect(screen.getByText('No hosted service')).toBeOnTheScreen();
  });
});

describe('creating an account', () => {
  const renderRegistrationForm = async () => {
    const app = await renderOwnServerForm();
    await pressButton('Create account');
    await fillFields({ 'Invitation code': ' K7QD-M2XA ' });
    return app;
  };

  it('redeems the invitation code and signs in', async () => {
    const { api, getPathname } = await renderRegistrationForm();

    await pressButton('Create account');

    expect(api.listRequests('POST /api/auth/register')).toMatchObject([
      { body: { email: 'you@example.org', invitationCode: 'K7QD-M2XA' } },
    ]);
    expect(getPathname()).toBe('/');
  });

  it('rejects a short password', async () => {
    await renderRegistrationForm();
    await fillFields({ Password: 'short' });

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 10 to 256 characters',
    );
  });

  it('reports a used code', async () => {
    const { api } = await renderRegistrationForm();
    api.failRoute('POST /api/auth/register', 400, {
      code: 'invalid_code',
      message: 'This code has been used.',
    });

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This code has been used.',
    );
  });
});

describe('requesting access', () => {
  it('sends the request and confirms it', async () => {
    const { api } = await renderSignIn();
    await pressButton('Request access');
    await fillFields({
      'E-mail': 'you@example.org',
      'Your rig and your sky (optional)': 'Bortle 4',
    });

    await pressButton('Request access');

    expect(api.listRequests('POST /api/access-requests')).toMatchObject([
      { body: { email: 'you@example.org', message: 'Bortle 4' } },
    ]);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  it('is not offered for an own server', async () => {
    await renderOwnServerForm();

    expect(screen.queryByRole('button', { name: 'Request access' })).toBeNull();
  });
});
