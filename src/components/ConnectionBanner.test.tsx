import { buildRig, buildUnpairedRig } from '@dev/fixtures/rig';
import { advanceTime, renderComponent } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { ConnectionBanner } from './ConnectionBanner';

const OFFLINE_RIG = buildRig({
  state: 'offline',
  lastContactAt: '2026-10-17T21:12:00Z',
});

const renderBanner = (rig) =>
  renderComponent(<ConnectionBanner dependsOnRig />, {
    responses: { 'GET /api/rig': rig },
  });

describe('ConnectionBanner', () => {
  it('names the last contact with an unreachable rig', async () => {
    await renderBanner(OFFLINE_RIG);

    expect(screen.getByRole('status')).toHaveTextContent(
      'Rig not reachable – last contact 23:12',
    );
  });

  it('blames only the phone while the phone is offline', async () => {
    const { api } = await renderBanner(OFFLINE_RIG);

    api.setReachable(false);
    await advanceTime();

    expect(screen.getByRole('status')).toHaveTextContent(
      'Offline – last update 23:41',
    );
  });

  it('stays hidden for an account without a rig', async () => {
    await renderBanner(buildUnpairedRig());

    expect(screen.queryByRole('status')).toBeNull();
  });
});
