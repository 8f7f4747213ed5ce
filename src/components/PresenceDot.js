import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

// Colour alone tells nothing to some people, so always put the state in words beside it.
export function PresenceDot({ online }) {
  return <View aria-hidden style={[styles.dot, online && styles.online]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.disabled },
  online: { backgroundColor: colors.online },
});
