import { buildRig, buildRigProfile } from '@dev/fixtures/rig';
import { buildSequence, buildSequenceTarget } from '@dev/fixtures/sequences';
import { createId } from '@dev/fixtures/values';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const CREATE_ROUTE = 'POST /api/sequences';
const UPDATE_ROUTE = 'PUT /api/sequences/{id}';
const DELETE_ROUTE = 'DELETE /api/sequences/{id}';
const FIRST_ROW = 'row 1 of Andromeda Galaxy';
const TWO_TARGETS = [
  buildSequenceTarget(),
  buildSequenceTarget({ objectId: 'M42', name: 'Orion Nebula' }),
];

const SAVE_RESPONSES = {
  [CREATE_ROUTE]: ({ body }) => buildSequence(body),
  [UPDATE_ROUTE]: ({ body }, { id }) => buildSequence({ ...body, id }),
  [DELETE_ROUTE]: undefined,
};

const renderEditor = (sequence = buildSequence()) =>
  renderApp(`/sequences/${sequence.id}`, {
    responses: { ...SAVE_RESPONSES, 'GET /api/sequences': [sequence] },
  });

const saveReadySequence = async (api, route = UPDATE_ROUTE) => {
  await pressButton('Save as ready');
  return api.listRequests(route)[0]?.body;
};

describe('SequenceScreen', () => {
  it('creates a ready sequence from one chosen target', async () => {
    const rig = buildRig({ profile: buildRigProfile({ filters: [] }) });
    const { api, getPathname } = await renderApp('/sequences/new', {
      responses: { ...SAVE_RESPONSES, 'GET /api/rig': rig },
    });

    await pressButton('Add a target');
    await pressButton(/Heart Nebula/);
    const body = await saveReadySequence(api, CREATE_ROUTE);

    expect(body).toMatchObject({
      name: 'Heart Nebula',
      state: 'ready',
      targets: [{ exposures: [{ filter: null, exposureSec: 120, count: 60 }] }],
    });
    expect(getPathname()).toBe('/plan');
  });

  it('saves a sequence without a target only as a draft', async () => {
    await renderApp('/sequences/new');

    expect(
      screen.getByRole('button', { name: 'Save as ready' }),
    ).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save as draft' })).toBeEnabled();
  });

  it('reads numbers and times as users type them', async () => {
    const { api } = await renderEditor();

    await fillField(`Seconds, ${FIRST_ROW}`, '0,5');
    await fillField('Cool to', '−5');
    await fillField('End time', '4.30');
    const body = await saveReadySequence(api);

    expect(body).toMatchObject({
      targets: [{ exposures: [{ exposureSec: 0.5 }] }],
      options: { coolingTempC: -5, endTime: '04:30' },
    });
  });

  it.each([
    ['0', 0],
    ['', null],
  ])(
    'saves a set point and a gain of %j as %j',
    async (text, expectedValue) => {
      const { api } = await renderEditor();

      await fillField('Cool to', text);
      await fillField(`Gain, ${FIRST_ROW}`, text);
      const body = await saveReadySequence(api);

      expect(body).toMatchObject({
        targets: [{ exposures: [{ gain: expectedValue }] }],
        options: { coolingTempC: expectedValue },
      });
    },
  );

  it('names the range of an invalid field and does not save', async () => {
    const { api } = await renderEditor();

    await fillField(`Frames, ${FIRST_ROW}`, '0');
    const body = await saveReadySequence(api);

    expect(
      screen.getByText('Frames: Enter a whole number from 1 to 9,999'),
    ).toBeOnTheScreen();
    expect(body).toBeUndefined();
  });

  it("adds an exposure row with one of the rig's filters", async () => {
    const { api } = await renderEditor();

    await pressButton('Add exposures to Andromeda Galaxy');
    await pressButton(/^Filter, row 2/);
    await pressButton('Ha', 'radio');
    const body = await saveReadySequence(api);

    expect(body.targets[0].exposures).toMatchObject([
      { filter: 'L' },
      { filter: 'Ha', exposureSec: 180 },
    ]);
  });

  it('takes over a new framing and keeps unsaved edits', async () => {
    const { api } = await renderEditor();
    await fillField(`Frames, ${FIRST_ROW}`, '7');

    await pressButton('Frame Andromeda Galaxy');
    await pressButton('Increase rotation');
    await pressButton('Save to sequence');
    const body = await saveReadySequence(api);

    expect(body.targets).toMatchObject([
      { rotationDeg: 51, exposures: [{ count: 7 }] },
    ]);
  });

  it('reorders targets', async () => {
    const { api } = await renderEditor(buildSequence({ targets: TWO_TARGETS }));

    await pressButton('Capture Orion Nebula earlier');
    const body = await saveReadySequence(api);

    expect(body.targets).toEqual([TWO_TARGETS[1], TWO_TARGETS[0]]);
  });

  it('removes a target after a confirmation', async () => {
    const { api } = await renderEditor(buildSequence({ targets: TWO_TARGETS }));

    await pressButton('Remove Andromeda Galaxy');
    await pressButton('Remove');
    const body = await saveReadySequence(api);

    expect(body.targets).toEqual([TWO_TARGETS[1]]);
  });

  it('says how many frames fit before dawn', async () => {
    await renderEditor();

    await fillField(`Frames, ${FIRST_ROW}`, '200');

    expect(screen.getByText('done about 05:56')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Andromeda Galaxy: About 117 of 200 frames fit tonight.',
      ),
    ).toBeOnTheScreen();
  });

  it('duplicates a sequence as a draft and opens the copy', async () => {
    const { api } = await renderEditor();

    await pressButton('Duplicate sequence');

    expect(api.listRequests(CREATE_ROUTE)).toMatchObject([
      { body: { state: 'draft' } },
    ]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Andromeda copy');
  });

  it('deletes a sequence after a confirmation', async () => {
    const { api } = await renderEditor();

    await pressButton('Delete sequence');
    await pressButton('Delete');

    expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(screen.getByText('No sequence is ready')).toBeOnTheScreen();
  });

  it('offers only a copy of a running sequence', async () => {
    await renderEditor(buildSequence({ state: 'running' }));

    expect(
      screen.getByRole('button', { name: 'Save as a copy' }),
    ).toBeEnabled();
    expect(
      screen.getByRole('button', { name: 'Delete sequence' }),
    ).toBeDisabled();
  });

  it.each([
    ['Keep editing', '/sequences/new'],
    ['Discard', '/plan'],
  ])(
    'asks before it loses typed text, and %s leads to %s',
    async (answer, expectedPathname) => {
      const { getPathname } = await renderApp('/plan');
      await pressButton('New sequence');
      await fillField('Name', "Barnard's Loop");

      await pressButton('Back');
      await pressButton(answer);

      expect(getPathname()).toBe(expectedPathname);
    },
  );

  it('keeps the form when saving fails', async () => {
    const { api } = await renderEditor();
    api.failRoute(UPDATE_ROUTE);

    await fillField('Name', 'C/2025 A6');
    await pressButton('Save as draft');

    expect(screen.getByText('The server had a problem.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('C/2025 A6');
  });

  it('shows why a deletion failed in place of an earlier error', async () => {
    const { api } = await renderEditor();
    api.failRoute(UPDATE_ROUTE);
    api.failRoute(DELETE_ROUTE, 409, {
      code: 'conflict',
      message: 'This sequence is running.',
    });
    await pressButton('Save as draft');

    await pressButton('Delete sequence');
    await pressButton('Delete');

    expect(screen.getByText('This sequence is running.')).toBeOnTheScreen();
  });

  it('saves as a new sequence after another phone deleted it', async () => {
    const sequence = buildSequence();
    const { api } = await renderEditor(sequence);

    api.emitEvent({ type: 'deleted', recordType: 'sequence', id: sequence.id });
    await advanceTime();
    const body = await saveReadySequence(api, CREATE_ROUTE);

    expect(body.targets).toEqual(sequence.targets);
  });

  it('says that an unknown sequence is gone', async () => {
    await renderApp(`/sequences/${createId()}`);

    expect(
      screen.getByText('This sequence has been deleted.'),
    ).toBeOnTheScreen();
  });
});
