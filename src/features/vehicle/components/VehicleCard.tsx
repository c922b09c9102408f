import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Vehicle } from '../../../store/vehicleStore';
import { EXEMPTION_KIND_ICONS, VEHICLE_CLASS_ICONS } from '../icons';

interface VehicleCardProps {
  vehicle: Vehicle;
  isActive: boolean;
  onActivate: () => void;
  onEdit: () => void;
}

export function VehicleCard({
  vehicle,
  isActive,
  onActivate,
  onEdit,
}: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const exemptionKinds = vehicle.useExemptions ? vehicle.exemptionKinds : [];
  return (
    <Card style={[styles.card, isActive && styles.activeCard]}>
      <Touchable role="radio" aria-checked={isActive} onPress={onActivate} style={styles.summary}>
        <IconTile
          icon={VEHICLE_CLASS_ICONS[vehicle.vehicleClass]}
          color={isActive ? 'accent' : 'secondary'}
        />
        <View style={styles.text}>
          {isActive && (
            <AppText variant="overline" color="accent">
              {t('vehicle.active')}
            </AppText>
          )}
          <AppText variant="emphasis">{vehicle.name}</AppText>
          <AppText variant="caption" color="secondary">
            {t('vehicle.dimensionSummary', { ...vehicle })}
          </AppText>
          <View style={styles.exemptions}>
            {exemptionKinds.map(kind => (
              <Icon key={kind} name={EXEMPTION_KIND_ICONS[kind]} size={16} color="exemption" />
            ))}
            <AppText variant="caption" color="secondary">
              {t('vehicle.exemptionCount', { count: exemptionKinds.length })}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color="secondary"
        label={t('vehicle.edit', { name: vehicle.name })}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  activeCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  text: { flex: 1 },
  exemptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
