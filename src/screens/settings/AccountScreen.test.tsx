import { renderApp } from '@dev/testing/render-app';
import { fillFields, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const PASSWORD_ROUTE = 'POST /api/account/password';
const DELETE_ROUTE = 'POST /api/account/delete';
const WRONG_PASSWORD_ERROR = {
  code: 'wrong_password',
  message: 'This is not your current password.',
};

const renderAccount = () =>
  renderApp('/account', {
    responses: { [PASSWORD_ROUTE]: undefined, [DELETE_ROUTE]: undefined },
  });

describe('changing the password', () => {
  const renderFilledForm = async () => {
    const app = await renderAccount();
    await pressButton(/Change password/);
    await fillFields({
      'Current password': 'old-password',
      'New password': 'new-long-password',
    });
    return app;
  };

  it('saves it and closes the sheet', async () => {
    const { api } = await renderFilledForm();

    await pressButton('Save password');

    expect(api.listRequests(PASSWORD_ROUTE)).toMatchObject([
      {
        body: {
          currentPassword: 'old-password',
          newPassword: 'new-long-password',
        },
      },
    ]);
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New password')).toBeNull();
  });

  it('reports a wrong current password', async () => {
    const { api } = await renderFilledForm();
    api.failRoute(PASSWORD_ROUTE, 403, WRONG_PASSWORD_ERROR);

    await pressButton('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(
      WRONG_PASSWORD_ERROR.message,
    );
  });

  it('keeps the typed text after a failed request', async () => {
    const { api } = await renderFilledForm();
    api.setReachable(false);

    await pressButton('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(/Server not reachable/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'new-long-password',
    );
  });
});

describe('deleting the account', () => {
  const renderFilledForm = async (password) => {
    const app = await renderAccount();
    await pressButton(/Delete account/);
    await fillFields({ 'Confirm with your password': password });
    return app;
  };

  it('deletes it and returns to Sign-in', async () => {
    const { api, getPathname } = await renderFilledForm('my-password');

    await pressButton('Delete');

    expect(api.listRequests(DELETE_ROUTE)).toMatchObject([
      { body: { password: 'my-password' } },
    ]);
    expect(getPathname()).toBe('/sign-in');
  });

  it('requires the password', async () => {
    const { api } = await renderFilledForm('');

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your password');
    expect(api.listRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('stays signed in after a wrong password', async () => {
    const { api, getPathname } = await renderFilledForm('wrong');
    api.failRoute(DELETE_ROUTE, 403, WRONG_PASSWORD_ERROR);

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(
      WRONG_PASSWORD_ERROR.message,
    );
    expect(getPathname()).toBe('/account');
  });
});
