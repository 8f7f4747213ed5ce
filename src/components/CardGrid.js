import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

const NARROWEST_TABLET_CARD = 200;
const HALF_GAP = spacing.md / 2;

// renderCard(item) gives one card; items are keyed by their id.
export function CardGrid({ renderCard, contentContainerStyle, ...listProps }) {
  const { width } = useWindowDimensions();
  const columns = Math.max(2, Math.floor(width / NARROWEST_TABLET_CARD));
  return (
    <FlatList
      // A FlatList cannot change its number of columns once mounted.
      key={columns}
      numColumns={columns}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderCard(item)}</View>
      )}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
});
