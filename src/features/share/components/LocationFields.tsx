import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatCoordinates } from '../../../shared/utils/geo';
import { formatGridReference } from '../../../shared/utils/osGrid';
import { preventPostcodeWrap } from '../../../shared/utils/places';
import { formatNearbyAddress, type LocationCard } from '../locationCard';
import { createLookup, type Lookup } from '../positionLookups';

/** A sheet that is wider than two of these, as in landscape, shows two columns. */
const MIN_FIELD_WIDTH = 220;

export function LocationFields({ card }: { card: LocationCard }): ReactElement {
  const { t } = useTranslation();
  const { fix, nearestAddress, words } = card;
  return (
    <View style={styles.fields}>
      <LocationField
        icon="home-outline"
        label={t('share.fields.nearestAddress')}
        lookup={
          nearestAddress.status === 'found'
            ? createLookup(preventPostcodeWrap(formatNearbyAddress(nearestAddress.value)))
            : nearestAddress
        }
      />
      <LocationField icon="dots-horizontal" label={t('share.fields.words')} lookup={words} />
      <LocationField
        icon="crosshairs-gps"
        label={t('share.fields.coordinates')}
        lookup={createLookup(formatCoordinates(fix))}
      />
      <LocationField
        icon="grid"
        label={t('share.fields.gridReference')}
        lookup={createLookup(formatGridReference(fix))}
      />
    </View>
  );
}

interface LocationFieldProps {
  icon: IconName;
  label: string;
  lookup: Lookup<string>;
}

function LocationField({ icon, label, lookup }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const isFound = lookup.status === 'found';
  return (
    <View accessible style={styles.field}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="emphasis" color={isFound ? 'text' : 'muted'}>
          {isFound ? lookup.value : t(`share.lookups.${lookup.status}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  field: {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  text: { flex: 1 },
});
