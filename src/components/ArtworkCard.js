import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { describeArtwork } from '../utils/describeArtwork';
import { ArtworkPicture } from './ArtworkPicture';
import { Card } from './Card';
import { CardCaption } from './CardCaption';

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
      <CardCaption title={artwork.title} detail={description} />
    </Card>
  );
});

export const renderArtworkCard = (artwork) => <ArtworkCard artwork={artwork} />;
