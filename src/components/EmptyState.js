import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, spacing, type } from '../constants/theme';
import { Button } from './Button';

export function EmptyState({ icon: Icon, title, hint, action }) {
  return (
    <View style={styles.state}>
      <Icon size={sizes.emptyIcon} color={colors.muted} strokeWidth={1.25} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(hint) && <Text style={styles.hint}>{hint}</Text>}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { ...type.subheading, marginTop: spacing.sm, textAlign: 'center' },
  hint: { ...type.hint, maxWidth: 300, lineHeight: 20, textAlign: 'center' },
  action: { marginTop: spacing.lg, minWidth: 180 },
});
