import { create } from 'zustand';

interface ModalsState {
  /** The open sheets and dialogs; the last is on top. */
  modalIds: string[];
}

export const useModalsStore = create<ModalsState>(() => ({ modalIds: [] }));

export const addModal = (modalId: string) =>
  useModalsStore.setState(({ modalIds }) => ({
    modalIds: [...modalIds, modalId],
  }));

export const removeModal = (modalId: string) =>
  useModalsStore.setState(({ modalIds }) => ({
    modalIds: modalIds.filter((id) => id !== modalId),
  }));
