import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  grid: { paddingTop: 0 },
});
