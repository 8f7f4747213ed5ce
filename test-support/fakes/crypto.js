// The native half of expo-crypto.
import { randomFillSync, randomUUID } from 'node:crypto';

export default { getRandomValues: randomFillSync, randomUUID };
