import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UserPlace } from '../../../shared/api/generated';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { spacing } from '../../../shared/constants/theme';
import { listRecentPlaces, listSavedPlaces, usePlacesStore } from '../../../store/placesStore';
import { excludePlaces } from '../utils/placeLists';
import { PlaceRow } from './PlaceRow';

type Section = 'saved' | 'recent';
type ListItem =
  { type: 'title'; section: Section } | { type: 'result' | 'stored'; place: UserPlace };

interface PlaceListProps {
  results: UserPlace[];
  header: ReactElement | null;
  /** Shown when there are no results and no saved or recent places. */
  emptyContent: ReactElement | null;
  onPressResult: (place: UserPlace) => void;
  onPressStored: (place: UserPlace) => void;
  onOpenMenu: (place: UserPlace) => void;
}

function createSectionItems(section: Section, places: UserPlace[]): ListItem[] {
  const rows = places.map((place): ListItem => ({ type: 'stored', place }));
  return rows.length > 0 ? [{ type: 'title', section }, ...rows] : [];
}

function getItemKey(item: ListItem): string {
  return item.type === 'title' ? item.section : `${item.type}/${item.place.id}`;
}

/** The results, followed by the Saved and Recent lists. */
export function PlaceList({
  results,
  header,
  emptyContent,
  onPressResult,
  onPressStored,
  onOpenMenu,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const storedPlaces = usePlacesStore(state => state.places);
  const otherPlaces = excludePlaces(storedPlaces, results);
  const items = [
    ...results.map((place): ListItem => ({ type: 'result', place })),
    ...createSectionItems('saved', listSavedPlaces(otherPlaces)),
    ...createSectionItems('recent', listRecentPlaces(otherPlaces)),
  ];

  function renderContent(item: ListItem): ReactElement {
    switch (item.type) {
      case 'title':
        return <SectionTitle>{t(`search.${item.section}`)}</SectionTitle>;
      case 'result':
        return <PlaceRow place={item.place} onPress={onPressResult} />;
      case 'stored':
        return <PlaceRow place={item.place} onPress={onPressStored} onOpenMenu={onOpenMenu} />;
    }
  }

  return (
    <FlashList
      // A new best result starts a new list, scrolled to the top.
      key={results[0]?.id}
      data={items}
      keyExtractor={getItemKey}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <View style={[styles.item, item.type === 'title' && styles.title]}>
          {renderContent(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={emptyContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  item: { paddingHorizontal: spacing.lg },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
