import { selectionAsync } from 'expo-haptics';
import { reportError } from './crashReports';

export function tick() {
  selectionAsync().catch(reportError);
}
