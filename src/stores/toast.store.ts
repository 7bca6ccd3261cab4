import { create } from 'zustand';

interface ToastState {
  toast: { message: string; tone: 'success' | 'info' | 'error' } | null;
}

export type ToastTone = NonNullable<ToastState['toast']>['tone'];

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export const showToast = (message: string, tone: ToastTone = 'success') =>
  useToastStore.setState({ toast: { message, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
