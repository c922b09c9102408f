import { create } from 'zustand';
import type { Tone } from '../shared/constants/theme';

interface Toast {
  message: string;
  tone: Tone;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
