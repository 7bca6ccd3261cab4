import { renderComponent } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useDisclosure } from '@/hooks/use-disclosure';

import { Button } from './Button';
import { ModalPortal } from './ModalPortal';

const ModalTrigger = ({ name, children }) => {
  const modal = useDisclosure();

  return (
    <>
      <Button label={`Open ${name}`} onPress={modal.openModal} />
      {modal.isOpen && (
        <ModalPortal>
          {children}
          <Button label={`Close ${name}`} onPress={modal.closeModal} />
        </ModalPortal>
      )}
    </>
  );
};

const openSheet = async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderComponent(
    <ModalTrigger name="sheet">
      <ModalTrigger name="dialog" />
    </ModalTrigger>,
  );
  await pressButton('Open sheet');
};

const listButtonLabels = () =>
  screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

describe('ModalPortal', () => {
  it('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('limits a screen reader to the topmost modal', async () => {
    await openSheet();

    await pressButton('Open dialog');

    expect(listButtonLabels()).toEqual(['Close dialog']);
  });

  it('returns a screen reader to the screen when it closes', async () => {
    await openSheet();

    await pressButton('Close sheet');

    expect(listButtonLabels()).toEqual(['Open sheet']);
  });
});
