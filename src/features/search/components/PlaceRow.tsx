import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance } from '../../../i18n/units';
import type { UserPlace } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { Divider } from '../../../shared/components/Divider';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { getDistanceM } from '../../../shared/utils/geo';
import { getAddressDetail } from '../../../shared/utils/places';
import { usePositionStore } from '../../../store/positionStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { getKindIcon, getPlaceKind } from '../utils/placeKinds';

const SEPARATOR = ' · ';

interface PlaceRowProps {
  place: UserPlace;
  onPress: (place: UserPlace) => void;
  onOpenMenu?: (place: UserPlace) => void;
}

function PlaceSubtitle({ place }: { place: UserPlace }): ReactElement {
  const { t } = useTranslation();
  const { matchType } = place;
  const detail = place.customName ? place.address : getAddressDetail(place);
  if (matchType === 'street' || matchType === 'postcode') {
    // The warning comes first, where a long address cannot truncate it.
    return (
      <>
        <AppText variant="captionStrong" color="exemption">
          {t(`search.approximate.${matchType}`)}
        </AppText>
        {detail && SEPARATOR + detail}
      </>
    );
  }
  const kind = getPlaceKind(place);
  const isKindEvident = detail !== '' && (kind === 'house' || Boolean(place.customName));
  const parts = isKindEvident ? [detail] : [t(`search.kinds.${kind}`), detail];
  return <>{parts.filter(Boolean).join(SEPARATOR)}</>;
}

export function PlaceRow({ place, onPress, onOpenMenu }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(settings => settings.units);
  const distance = usePositionStore(
    ({ fix }) => fix && formatDistance(getDistanceM(fix, place), units),
  );
  const name = place.customName ?? place.label;
  return (
    <>
      <ListRow
        {...getKindIcon(getPlaceKind(place))}
        title={name}
        subtitle={<PlaceSubtitle place={place} />}
        detail={
          <AppText variant="caption" color="secondary">
            {distance}
          </AppText>
        }
        action={
          onOpenMenu && (
            <IconButton
              icon="dots-vertical"
              color="secondary"
              label={t('search.menu.open', { name })}
              onPress={() => onOpenMenu(place)}
              style={styles.menuButton}
            />
          )
        }
        onPress={() => onPress(place)}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.lg },
});
