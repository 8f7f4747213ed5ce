import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, spacing, type } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { IconButton } from './IconButton';

const TONES = {
  info: { color: colors.selectionText, backgroundColor: colors.selectionTint },
  warning: { color: colors.warningText, backgroundColor: colors.warningTint },
  error: { color: colors.accentText, backgroundColor: colors.dangerTint },
};

export function Banner({ tone = 'info', icon: Icon, text, action, onDismiss, style }) {
  const { color, backgroundColor } = TONES[tone];
  useAnnouncement(text);
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }, style]}>
      {Icon && <Icon size={18} color={color} style={styles.icon} />}
      <Text style={[styles.text, { color }]}>{text}</Text>
      {action && <Button kind="text" color={color} style={styles.action} {...action} />}
      {onDismiss && <IconButton icon={X} label="Dismiss" onPress={onDismiss} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  icon: { flexShrink: 0 },
  text: { ...type.label, flex: 1, minWidth: 0, fontWeight: '500', paddingVertical: spacing.sm },
  action: { marginRight: -spacing.md },
});
