import { create } from 'zustand';

type ToastTone = 'success' | 'info' | 'error';

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export const showToast = (message: string, tone: ToastTone = 'success') =>
  useToastStore.setState({ toast: { message, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
