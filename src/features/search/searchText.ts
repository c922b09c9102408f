import { create } from 'zustand';

/** The text of the search field, which an incoming link can also set. */
export const useSearchTextStore = create(() => ({ text: '' }));

export function setSearchText(text: string): void {
  useSearchTextStore.setState({ text });
}
