import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, type } from '../constants/theme';

export function CardCaption({ title, detail, titleLines = 1 }) {
  return (
    <View style={styles.caption}>
      <Text numberOfLines={titleLines} style={styles.title}>
        {title}
      </Text>
      <Text numberOfLines={1} style={type.caption}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  title: { ...type.label, fontWeight: '700' },
});
