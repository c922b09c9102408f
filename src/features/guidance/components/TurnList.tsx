import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../i18n/units';
import type { Maneuver, Route } from '../../../shared/api/generated';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';
import { useSettingsStore } from '../../../store/settingsStore';
import { formatRoadName } from '../../map/utils/positionText';
import { useGuidance } from '../hooks/useGuidance';
import { capitaliseSentence, formatAction } from '../text/instructions';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 36;

interface TurnListProps {
  route: Route;
  destination: Place;
}

/** The manoeuvres that remain, each with its distance from the vehicle. */
export function TurnList({ route, destination }: TurnListProps): ReactElement {
  const maneuverIndex = useGuidance(guidance => guidance.maneuverIndex);
  return (
    <View role="list">
      {route.maneuvers.slice(maneuverIndex ?? 0).map(maneuver => (
        <View key={maneuver.index} accessible role="listitem" style={styles.row}>
          <ManeuverIcon maneuver={maneuver} size={ICON_SIZE} />
          <View style={styles.text}>
            <AppText variant="emphasis" numberOfLines={2}>
              {maneuver.type === 'arrive'
                ? destination.label
                : formatRoadName({ name: maneuver.roadName, roadNumber: maneuver.roadNumber })}
            </AppText>
            <AppText variant="caption" color="secondary">
              {capitaliseSentence(formatAction(maneuver))}
            </AppText>
          </View>
          <TurnDistance maneuver={maneuver} />
        </View>
      ))}
    </View>
  );
}

function TurnDistance({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const units = useSettingsStore(state => state.units);
  const distance = useGuidance(({ distanceM }) =>
    formatDistance(Math.max(0, maneuver.distanceFromStartM - distanceM), units),
  );
  return (
    <AppText variant="bodyStrong" color="secondary">
      {distance}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  text: { flex: 1 },
});
