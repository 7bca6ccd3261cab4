import {
  buildApproval,
  buildBlockingApproval,
  buildFlatsApproval,
} from '@dev/fixtures/approvals';
import { buildRunningNight } from '@dev/fixtures/nights';
import { buildRig } from '@dev/fixtures/rig';
import { buildRun } from '@dev/fixtures/runs';
import { FIXTURE_NOW, FIXTURE_RUN_ID } from '@dev/fixtures/values';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const ANSWER_ROUTE = 'POST /api/approvals/{id}';
const END_NIGHT_TITLE = 'End the night on Heart Nebula?';

const renderApproval = (
  approval = buildApproval(),
  url = `/?approvalId=${approval.id}`,
) =>
  renderApp(url, {
    responses: {
      'GET /api/night': buildRunningNight(),
      'GET /api/runs/{id}': buildRun({ id: FIXTURE_RUN_ID }),
      'GET /api/approvals': [approval],
      'GET /api/approvals/{id}': approval,
      [ANSWER_ROUTE]: { ...approval, state: 'approved' },
    },
  });

const queryBadge = () =>
  screen.queryByTestId('approval-badge', { includeHiddenElements: true });

it('opens from the pending list, which shows the time left', async () => {
  await renderApproval(buildApproval(), '/');

  await pressButton(/Needs your answer · 24 min left/);

  expect(
    screen.getByRole('heading', { name: 'Leave 2 cloudy frames out?' }),
  ).toBeVisible();
});

it('compares the frame with a typical one', async () => {
  await renderApproval();

  expect(screen.getByLabelText('Picture of frame 32')).toBeVisible();
  expect(screen.getByLabelText('Picture of a typical frame')).toBeVisible();
  expect(screen.getByLabelText('Stars: 474')).toBeVisible();
  expect(screen.getByText('typical 1,482')).toBeVisible();
});

it('shows the run for the question about flats', async () => {
  await renderApproval(buildFlatsApproval());

  expect(screen.getByLabelText('Accepted: 36 / 38')).toBeVisible();
});

it.each([
  {
    approval: buildApproval(),
    expiry: 'flagged frames stay out. Nothing is deleted.',
    rejection: 'Add to the stack',
  },
  {
    approval: buildBlockingApproval(),
    expiry: 'capture continues.',
    rejection: 'End the night',
  },
  {
    approval: buildFlatsApproval(),
    expiry: 'this result is kept.',
    rejection: 'Develop again when matching flats arrive',
  },
])(
  'states the default and the effect of Reject for $approval.kind',
  async ({ approval, expiry, rejection }) => {
    await renderApproval(approval);

    expect(
      screen.getByText(`With no answer by 00:05, ${expiry}`),
    ).toBeVisible();
    expect(screen.getByText(rejection)).toBeVisible();
  },
);

it.each([
  ['Approve', 'approve'],
  ['Reject', 'reject'],
])('sends %s, closes and clears the badge', async (label, decision) => {
  const { api } = await renderApproval();
  expect(queryBadge()).not.toBeNull();

  await pressButton(label);

  expect(api.listRequests(ANSWER_ROUTE)).toMatchObject([
    { body: { decision } },
  ]);
  expect(screen.queryByText('Leave 2 cloudy frames out?')).toBeNull();
  expect(queryBadge()).toBeNull();
});

it('shows "Already decided" and clears the badge after a late answer', async () => {
  const { api } = await renderApproval();
  api.failRoute(ANSWER_ROUTE, 409, {
    code: 'already_decided',
    message: 'Already decided',
  });

  await pressButton('Approve');

  expect(screen.getByText('Already decided')).toBeVisible();
  expect(queryBadge()).toBeNull();
});

it('shows the answer of another phone in place of the buttons', async () => {
  const approval = buildApproval();
  const { api } = await renderApproval(approval);

  api.emitEvent({
    type: 'approval',
    record: { ...approval, state: 'rejected', answeredAt: FIXTURE_NOW },
  });
  await advanceTime();

  expect(
    screen.getByText('Rejected at 23:41: add to the stack.'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('does not report its own answer as already decided when the stream is faster than the reply', async () => {
  const approval = buildApproval();
  const { api } = await renderApproval(approval);
  api.hangRoute(ANSWER_ROUTE);
  await pressButton('Approve');

  api.emitEvent({
    type: 'approval',
    record: { ...approval, state: 'approved' },
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Approve' })).toBeBusy();
  expect(screen.queryByText('Already decided')).toBeNull();
});

it('keeps the question open when the answer fails', async () => {
  const { api } = await renderApproval();
  api.failRoute(ANSWER_ROUTE);

  await pressButton('Approve');

  expect(screen.getByText('Couldn’t send your answer')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

it('disables both answers while offline', async () => {
  const { api } = await renderApproval();

  api.setReachable(false);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

describe('rejecting "Keep capturing?"', () => {
  it('sends nothing when the confirmation is cancelled', async () => {
    const { api } = await renderApproval(buildBlockingApproval());
    await pressButton('Reject');

    await answerDialog(END_NIGHT_TITLE, 'Cancel');

    expect(api.listRequests(ANSWER_ROUTE)).toEqual([]);
  });

  it('sends the answer once End night is confirmed', async () => {
    const { api } = await renderApproval(buildBlockingApproval());
    await pressButton('Reject');

    await answerDialog(END_NIGHT_TITLE, 'End night');

    expect(api.listRequests(ANSWER_ROUTE)).toMatchObject([
      { body: { decision: 'reject' } },
    ]);
  });

  it('is disabled while the rig is unreachable', async () => {
    const { api } = await renderApproval(buildBlockingApproval());

    api.emitEvent({ type: 'rig', record: buildRig({ state: 'offline' }) });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});
