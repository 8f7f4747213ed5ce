import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function InlineError({ text, style }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" style={[styles.error, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { ...type.hint, color: colors.accentText, lineHeight: 20 },
});
