import { create } from 'zustand';
import type { Account } from '../shared/api/generated';

/** `user` is set only while that user's stores are loaded and their tasks are running. */
export const useSessionStore = create<{ user: Account | null }>(() => ({ user: null }));
