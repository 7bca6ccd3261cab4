import { useCallback, useState } from 'react';

/** The open state of a sheet or dialog. */
export const useDisclosure = () => {
  const [isOpen, setIsOpen] = useState(false);
  const openModal = useCallback(() => setIsOpen(true), []);
  const closeModal = useCallback(() => setIsOpen(false), []);

  return { isOpen, openModal, closeModal };
};
