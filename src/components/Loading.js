import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, spacing, type } from '../constants/theme';

export function Loading({ text }) {
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.muted} />
      <Text style={type.hint}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
