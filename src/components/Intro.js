import { StyleSheet, Text, View } from 'react-native';
import { spacing, type } from '../constants/theme';

export function Intro({ title, hint }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.hint}>{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.sm },
  title: { ...type.heading, textAlign: 'center' },
  hint: { ...type.hint, lineHeight: 20, textAlign: 'center' },
});
