import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, type } from '../constants/theme';
import { describeArtwork } from '../utils/describeArtwork';
import { ArtworkPicture } from './ArtworkPicture';
import { Card } from './Card';

export const ArtworkCard = memo(function ArtworkCard({ artwork }) {
  const navigation = useNavigation();
  const description = describeArtwork(artwork);
  return (
    <Card
      testID="artwork-card"
      label={`${artwork.title}, ${description}`}
      onPress={() => navigation.navigate('ArtworkDetail', { artworkId: artwork.id })}
    >
      <ArtworkPicture artwork={artwork} />
      <View style={styles.caption}>
        <Text numberOfLines={1} style={styles.title}>
          {artwork.title}
        </Text>
        <Text numberOfLines={1} style={type.caption}>
          {description}
        </Text>
      </View>
    </Card>
  );
});

export const renderArtworkCard = (artwork) => <ArtworkCard artwork={artwork} />;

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
