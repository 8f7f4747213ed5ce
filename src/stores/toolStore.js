import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { starterColors } from '../constants/theme';
import { reportError } from '../services/crashReports';
import { tick } from '../services/haptics';

const storage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(reportError),
}));

export const useColors = create(
  persist(() => ({ color: starterColors[0], recentColors: starterColors }), {
    name: 'colors',
    version: 1,
    storage,
    onRehydrateStorage: () => (_state, error) => error && reportError(error),
  }),
);

export const useTools = create(() => ({ tool: 'pen', paintingTool: 'pen', size: 16, stayInside: false }));

export function currentBrush() {
  const { tool, size, stayInside } = useTools.getState();
  return { tool, size, stayInside, color: useColors.getState().color };
}

export function chooseTool(tool) {
  tick();
  useTools.setState(tool === 'eraser' ? { tool } : { tool, paintingTool: tool });
}

export const chooseSize = (size) => useTools.setState({ size });

export function toggleStayInside() {
  tick();
  useTools.setState(({ stayInside }) => ({ stayInside: !stayInside }));
}

// A colour already among the recent ones keeps its place, so swatches never move under a finger.
export function chooseColor(color) {
  useColors.setState(({ recentColors }) => ({
    color,
    recentColors: recentColors.includes(color) ? recentColors : [color, ...recentColors.slice(0, -1)],
  }));
  // Whoever picks a colour wants to paint, not erase.
  chooseTool(useTools.getState().paintingTool);
}
