import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import { formatCoordinates } from '../../../shared/utils/geo';
import { getAddressDetail } from '../../../shared/utils/places';
import type { PlaceDetails } from '../hooks/usePlaceDetails';
import { StreetPhoto } from './StreetPhoto';

/** A longer name takes smaller type, so that more of it fits beside the photo. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function PlaceSummary({ place, words }: PlaceDetails): ReactElement {
  const { t } = useTranslation();
  const { label, matchType } = place;
  const isCompact = useIsWindowShort();
  const coordinates = formatCoordinates(place);
  const addressDetail = place.address === coordinates ? '' : getAddressDetail(place);
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={label.length > MAX_LARGE_TITLE_LENGTH ? 'action' : 'heading'}
            numberOfLines={isCompact ? 2 : 3}
          >
            {label}
          </AppText>
          {addressDetail !== '' && (
            <AppText color="secondary" numberOfLines={2}>
              {addressDetail}
            </AppText>
          )}
          {(matchType === 'street' || matchType === 'postcode') && (
            <AppText variant="captionStrong" color="exemption">
              {t(`search.approximate.${matchType}`)}
            </AppText>
          )}
          {label !== coordinates && (
            <AppText variant="caption" color="secondary">
              {coordinates}
            </AppText>
          )}
        </View>
        <StreetPhoto destination={place} variant="panel" />
      </View>
      <View style={styles.words}>
        <AppText variant="caption" color="muted">
          {t('share.fields.words')}
        </AppText>
        <AppText variant="bodyStrong" color={words.value ? 'accent' : 'secondary'}>
          {words.status === 'found' ? words.value : t(`share.lookups.${words.status}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
    marginTop: 2,
  },
});
