import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '../services/connectivity';

export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
