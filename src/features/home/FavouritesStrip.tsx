import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getFavourites } from '../../domain/library/itemLists';
import { colors, spacing } from '../../theme/tokens';
import { commonStyles } from '../../ui/commonStyles';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useLibraryStore } from '../app/appContext';

import { FavouriteCard } from './FavouriteCard';

export function FavouritesStrip(): ReactElement {
  const favourites = useLibraryStore(getFavourites);
  return (
    <Section title="Favourites">
      {favourites.length === 0 ? (
        <View style={[commonStyles.card, commonStyles.row, styles.hint]}>
          <Icon name="star-outline" color={colors.secondaryText} />
          <Text color={colors.secondaryText}>Star a workout to pin it here.</Text>
        </View>
      ) : (
        <FlatList
          horizontal
          data={favourites}
          renderItem={({ item }) => <FavouriteCard item={item} />}
          initialNumToRender={4}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: {
    padding: spacing.lg,
    backgroundColor: 'transparent',
    borderColor: colors.inactive,
    borderStyle: 'dashed',
  },
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: 10, paddingHorizontal: spacing.lg },
});
