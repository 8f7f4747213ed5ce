import { Text, View } from 'react-native';
import { Card } from '../../../components/Card';
import { type } from '../../../constants/theme';
import { styles } from '../styles';
import { SketchPicture } from './SketchPicture';

const LEVEL_NAMES = { bold: 'Easy', medium: 'Medium', intricate: 'Detailed' };

export function SketchCard({ sketch, onPress }) {
  const level = LEVEL_NAMES[sketch.level];
  return (
    <Card testID="sketch-card" label={`${sketch.title}, ${level}`} onPress={onPress} style={styles.card}>
      <SketchPicture sketch={sketch} />
      <View style={styles.caption}>
        <Text numberOfLines={2} style={styles.title}>
          {sketch.title}
        </Text>
        <Text style={type.caption}>{level}</Text>
      </View>
    </Card>
  );
}
