import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { EXEMPTIONS_ICON } from '../../vehicle/icons';

const BENEFITS = [
  { name: 'exemptions', icon: EXEMPTIONS_ICON, color: 'exemption' },
  { name: 'vehicle', icon: 'ambulance', color: 'accent' },
  { name: 'addresses', icon: 'home-search-outline', color: 'accent' },
  { name: 'offline', icon: 'cloud-download-outline', color: 'accent' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor={color}
          title={t(`billing.benefits.${name}.title`)}
          subtitle={t(`billing.benefits.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
