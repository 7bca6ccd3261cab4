import { buildCatalogObject } from '@dev/fixtures/catalog';
import { buildMount } from '@dev/fixtures/devices';
import { buildRunningNight } from '@dev/fixtures/nights';
import { buildRig } from '@dev/fixtures/rig';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

const target = buildCatalogObject();

const renderMount = (status = {}, responses = {}) =>
  renderApp('/devices/mount', {
    responses: {
      'GET /api/devices': [buildMount(status)],
      'GET /api/catalog': [target],
      ...responses,
    },
  });

const confirmSlew = async () => {
  await pressButton('Slew to target');
  await fillField('Search the catalogue', 'NGC 1003');
  await advanceTime(500);
  await pressButton(/^NGC 1003/);
  await answerDialog('Slew to NGC 1003?', 'Slew');
};

describe('readings', () => {
  it('shows where the mount points and when it flips', async () => {
    await renderMount();

    for (const label of [
      'Right ascension: 02h 32m 42s',
      'Declination: +61° 27′ 25″',
      'Altitude: 65.2°',
      'Azimuth: 44.8°',
      'Pier side: West',
      'Flip in: 3:29 h',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it.each([
    [{ decDeg: -0.01328 }, 'Declination: −00° 00′ 48″'],
    [{ decDeg: 41.99999 }, 'Declination: +42° 00′ 00″'],
    [{ raHours: 23.999999 }, 'Right ascension: 00h 00m 00s'],
    [{ pierSide: 'unknown' }, 'Pier side: –'],
    [{ timeToFlipSec: 125 }, 'Flip in: 2:05 min'],
    [{ tracking: false }, 'Flip in: –'],
  ])('shows %j as "%s"', async (status, expectedLabel) => {
    await renderMount(status);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('shows a parked mount that reports a slew as parked, with no spinner', async () => {
    await renderMount({ parked: true, slewing: true });

    expect(screen.getByText('Parked')).toBeVisible();
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.queryByText('Abort slew')).toBeNull();
  });
});

describe('slew', () => {
  it('sends the J2000 coordinates of the target', async () => {
    const { api } = await renderMount();

    await confirmSlew();

    expect(api.listRequests('POST /api/mount/slew')).toMatchObject([
      { body: { targetName: 'NGC 1003', raHours: 2.65469, decDeg: 40.87231 } },
    ]);
  });

  it('stays in progress through 40 s of motion', async () => {
    const { api } = await renderMount();
    await confirmSlew();

    api.settleCommand({ state: 'running' });
    await advanceTime(40_000);

    expect(screen.getByRole('button', { name: 'Slew to target' })).toBeBusy();
  });

  it('ends when the rig confirms it', async () => {
    const { api } = await renderMount();
    await confirmSlew();

    api.settleCommand();
    await advanceTime();

    expect(
      screen.getByRole('button', { name: 'Slew to target' }),
    ).not.toBeBusy();
  });

  it('aborts at once, without a dialog', async () => {
    const { api } = await renderMount({ slewing: true });

    await pressButton('Abort slew');

    expect(api.commands).toMatchObject([{ type: 'abortSlew' }]);
  });

  it('shows a refusal verbatim, with its source', async () => {
    const { api } = await renderMount({ parked: true });
    await confirmSlew();

    api.refuseCommand('Mount parked');
    await advanceTime();

    expect(screen.getByText('N.I.N.A. refused the slew')).toBeVisible();
    expect(screen.getByText('Mount parked')).toBeVisible();
  });

  it('hides a refusal that is dismissed', async () => {
    const { api } = await renderMount({ parked: true });
    await confirmSlew();
    api.refuseCommand('Mount parked');
    await advanceTime();

    await pressButton('Dismiss');

    expect(screen.queryByText('Mount parked')).toBeNull();
  });
});

describe('other commands', () => {
  it.each([
    {
      name: 'Unpark',
      title: 'Unpark the mount?',
      answer: 'Unpark',
      type: 'unpark',
    },
    {
      name: 'Meridian flip',
      title: 'Flip the mount now?',
      answer: 'Flip',
      type: 'flip',
    },
  ])('sends $type after "$title"', async ({ name, title, answer, type }) => {
    const { api } = await renderMount({ parked: true });

    await pressButton(name);
    await answerDialog(title, answer);

    expect(api.commands).toMatchObject([{ type }]);
  });

  it('sends one park for a double tap', async () => {
    const { api } = await renderMount();
    await pressButton('Park');
    const confirmButton = within(
      screen.getByLabelText('Park the mount?'),
    ).getByRole('button', { name: 'Park' });

    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await advanceTime();

    expect(api.commands).toMatchObject([{ type: 'park' }]);
  });

  it('says that Park stops a running sequence', async () => {
    await renderMount({}, { 'GET /api/night': buildRunningNight() });

    await pressButton('Park');

    expect(screen.getByText(/sequence is stopped first/)).toBeOnTheScreen();
  });

  it('shows a park that the mount never confirms as failed', async () => {
    const { api } = await renderMount();
    await pressButton('Park');
    await answerDialog('Park the mount?', 'Park');

    api.settleCommand({
      state: 'failed',
      source: 'culmina',
      reason: 'The mount did not park.',
    });
    await advanceTime();

    expect(screen.getByText('The park failed')).toBeVisible();
    expect(screen.queryByText('Parked')).toBeNull();
  });

  it('keeps the tracking switch on until the mount reports otherwise', async () => {
    const { api } = await renderMount();

    await pressButton('Tracking', 'switch');
    await answerDialog('Stop the mount’s tracking?', 'Stop');

    expect(api.listRequests('POST /api/mount/tracking')).toMatchObject([
      { body: { tracking: false } },
    ]);
    expect(screen.getByRole('switch', { name: 'Tracking' })).toBeChecked();
  });

  it('disables every command while the rig is not reachable', async () => {
    await renderMount(
      {},
      { 'GET /api/rig': buildRig({ state: 'ninaUnreachable' }) },
    );

    for (const label of [
      'Slew to target',
      'Tracking',
      'Meridian flip',
      'Park',
      'Disconnect',
    ]) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
  });
});
