import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { getServices } from '../../../shared/services/services';
import { useEntitlementStore } from '../../../store/entitlementStore';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';
import { useActiveVehicle } from '../../../store/vehicleStore';
import { VEHICLE_CLASS_ICONS } from '../../vehicle/icons';
import { ChoiceRow } from '../components/ChoiceRow';
import { OfflineAccessNotice } from '../components/OfflineAccessNotice';
import { PlanCard } from '../components/PlanCard';
import { SessionActions } from '../components/SessionActions';

const CHEVRON = <Icon name="chevron-right" color="muted" />;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlementStore(state => state.entitlement);
  const vehicle = useActiveVehicle();
  const settings = useSettingsStore();
  return (
    <Screen isTab title={t('account.title')}>
      <OfflineAccessNotice />
      {entitlement && <PlanCard entitlement={entitlement} />}

      <SectionTitle>{t('account.sections.driving')}</SectionTitle>
      <RowGroup>
        {vehicle && (
          <ListRow
            icon={VEHICLE_CLASS_ICONS[vehicle.vehicleClass]}
            title={t('vehicle.listTitle')}
            subtitle={t('account.activeVehicle', { name: vehicle.name })}
            detail={CHEVRON}
            onPress={() => navigation.navigate('VehicleProfiles')}
          />
        )}
        <ChoiceRow
          label={t('account.units.label')}
          options={['mi', 'km']}
          getOptionLabel={units => t(`account.units.${units}`)}
          value={settings.units}
          onChange={units => updateSettings({ units })}
        />
        <ChoiceRow
          label={t('account.mapTheme.label')}
          options={['auto', 'day', 'night']}
          getOptionLabel={mapTheme => t(`account.mapTheme.${mapTheme}`)}
          value={settings.mapTheme}
          onChange={mapTheme => updateSettings({ mapTheme })}
        />
      </RowGroup>

      <SectionTitle>{t('account.sections.about')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="text-box-outline"
          title={t('account.licences.title')}
          subtitle={t('account.version', { version: getServices().config.appVersion })}
          detail={CHEVRON}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>

      <SectionTitle>{t('account.sections.session')}</SectionTitle>
      <SessionActions />
    </Screen>
  );
}
