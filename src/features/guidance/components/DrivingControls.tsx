import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';
import { HudChip } from '../../map/components/HudChip';
import { useGuidance } from '../hooks/useGuidance';
import { requestReroute } from '../runtime/rerouteTriggers';
import { SpeedDiscs } from './SpeedDiscs';

/** The strip under the controls that holds the map's logo and attribution. */
export const ATTRIBUTION_HEIGHT = 30;
const REROUTE_ICON = 'directions-fork';

interface DrivingControlsProps {
  /** Makes each corner one control wide, which leaves the puck uncovered in a narrow area. */
  isNarrow: boolean;
  isFollowing: boolean;
  onRecentre: () => void;
  /** Shown under the buttons. */
  photo: ReactNode;
}

export function DrivingControls({
  isNarrow,
  isFollowing,
  onRecentre,
  photo,
}: DrivingControlsProps): ReactElement {
  const { t } = useTranslation();
  const isDriving = useGuidance(guidance => !guidance.hasArrived);
  return (
    <View style={styles.controls}>
      {isDriving && <SpeedDiscs isStacked={isNarrow} />}
      <View style={styles.buttons}>
        <View style={styles.buttonRow}>
          {!isFollowing && (
            <IconButton
              variant="accent"
              icon="crosshairs-gps"
              label={t('map.recentre')}
              onPress={onRecentre}
            />
          )}
          {isDriving && <MuteButton />}
        </View>
        {isDriving && <RerouteButton hasText={!isNarrow && !photo} />}
        {photo}
      </View>
    </View>
  );
}

function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const isMuted = useSettingsStore(state => state.isMuted);
  return (
    <IconButton
      variant="hud"
      icon={isMuted ? 'volume-off' : 'volume-high'}
      color={isMuted ? 'danger' : 'text'}
      label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
      onPress={() => updateSettings({ isMuted: !isMuted })}
    />
  );
}

function RerouteButton({ hasText }: { hasText: boolean }): ReactElement {
  const { t } = useTranslation();
  const text = t('guidance.reroute.action');
  return hasText ? (
    <HudChip icon={REROUTE_ICON} text={text} onPress={requestReroute} style={styles.rerouteChip} />
  ) : (
    <IconButton variant="hud" icon={REROUTE_ICON} label={text} onPress={requestReroute} />
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: ATTRIBUTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  buttons: { flex: 1, alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  rerouteChip: { alignSelf: 'flex-end' },
});
