import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/constants/theme';
import { useIsWindowShort } from '../../../shared/hooks/useIsWindowShort';
import { useSettingsStore } from '../../../store/settingsStore';
import type { RoutePlan } from '../hooks/useRoutePlan';
import type { RouteChoice } from '../utils/routeChoice';
import { listRouteNotes } from '../utils/routeNotes';

interface RouteNoteListProps {
  plan: RoutePlan;
  choice: RouteChoice;
}

export function RouteNoteList({ plan, choice }: RouteNoteListProps): ReactElement {
  const units = useSettingsStore(state => state.units);
  const isCompact = useIsWindowShort();
  return (
    <View aria-live="polite" style={styles.notes}>
      {listRouteNotes(plan, plan[choice], units).map(({ text, icon, color }) => (
        <View key={text} style={styles.note}>
          <Icon name={icon} size={isCompact ? 18 : 22} color={color} />
          <AppText
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            color={color}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 2 },
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
