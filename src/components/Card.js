import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedOpacity, radii, shadows } from '../constants/theme';

export function Card({ onPress, label, style, children, ...viewProps }) {
  if (!onPress) {
    return (
      <View style={[styles.card, style]} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
      {...viewProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  pressed: { opacity: pressedOpacity },
});
