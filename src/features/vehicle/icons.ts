import type { ExemptionKind, VehicleClass } from '../../shared/api/generated';
import type { IconName } from '../../shared/components/Icon';

export const VEHICLE_CLASS_ICONS: Record<VehicleClass, IconName> = {
  car: 'car-side',
  van: 'van-utility',
  ambulance: 'ambulance',
  fireAppliance: 'fire-truck',
};

/** Stands for exemptions of any kind. */
export const EXEMPTIONS_ICON: IconName = 'alarm-light-outline';

export const EXEMPTION_KIND_ICONS: Record<ExemptionKind, IconName> = {
  restrictedTurn: 'arrow-right-top',
  busGate: 'bus',
  ltnFilter: 'cctv',
  busLane: 'road-variant',
  noEntry: 'minus-circle-outline',
};
