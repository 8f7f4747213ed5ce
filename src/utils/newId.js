import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no crypto global for uuid to draw from.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
