import { create } from 'zustand';

const SHORTEST_SHOWING_MS = 2500;
const READING_MS_PER_CHARACTER = 60;

export const useToast = create(() => ({ text: null }));

let hideTimer;

export function showToast(text) {
  clearTimeout(hideTimer);
  useToast.setState({ text });
  const duration = Math.max(SHORTEST_SHOWING_MS, text.length * READING_MS_PER_CHARACTER);
  hideTimer = setTimeout(() => useToast.setState({ text: null }), duration);
}
