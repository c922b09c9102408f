import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EXEMPTION_KIND_ICONS } from '../../vehicle/icons';
import type { OverlayMarker } from '../utils/overlayMarkers';
import { ExemptionDisc } from './ExemptionDisc';
import { MapMarker } from './MapMarker';
import { BarrierSign, ClosureSign, HumpSign, HydrantSign, LimitSign } from './RoadSigns';

const SIGNS = {
  busGate: <ExemptionDisc icon={EXEMPTION_KIND_ICONS.busGate} />,
  ltnFilter: <ExemptionDisc icon={EXEMPTION_KIND_ICONS.ltnFilter} />,
  barrier: <BarrierSign />,
  hump: <HumpSign />,
  hydrant: <HydrantSign />,
  closure: <ClosureSign />,
};

export const OverlaySign = memo(function OverlaySign({ marker }: { marker: OverlayMarker }) {
  const { t } = useTranslation();
  if (marker.kind !== 'dimensionLimit') {
    return (
      <MapMarker position={marker} label={t(`map.markers.${marker.kind}`)}>
        {SIGNS[marker.kind]}
      </MapMarker>
    );
  }
  const labels = marker.limits.map(({ dimension, value }) =>
    t(`map.limits.${dimension}.label`, { value }),
  );
  return (
    <MapMarker position={marker} label={labels.join(', ')}>
      {marker.limits.map(limit => (
        <LimitSign key={limit.dimension} {...limit} />
      ))}
    </MapMarker>
  );
});
