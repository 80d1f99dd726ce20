import { createStore } from 'zustand/vanilla';

export interface Toast {
  id: number;
  message: string;
  tone: 'success' | 'warning' | 'danger';
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  toastStore.setState({ toast: { id: nextToastId++, message, tone } });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
