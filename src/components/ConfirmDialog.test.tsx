import { renderComponent } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { impactAsync } from 'expo-haptics';

import { ConfirmDialog } from './ConfirmDialog';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const renderDialog = async () => {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderComponent(
    <ConfirmDialog
      isOpen
      title="Park the mount?"
      message="It stops tracking."
      confirmLabel="Park"
      {...handlers}
    />,
  );
  return handlers;
};

describe('ConfirmDialog', () => {
  it('confirms once for a double tap', async () => {
    const { onConfirm } = await renderDialog();

    await pressButton('Park');
    await pressButton('Park');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('gives haptic feedback on confirmation', async () => {
    await renderDialog();

    await pressButton('Park');

    expect(impactAsync).toHaveBeenCalled();
  });

  it('closes without confirming on Cancel', async () => {
    const { onConfirm, onClose } = await renderDialog();

    await pressButton('Cancel');

    expect(onClose).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
