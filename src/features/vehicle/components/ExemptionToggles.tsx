import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ExemptionKind } from '../../../shared/api/generated';
import { zExemptionKind } from '../../../shared/api/generated/zod.gen';
import { RowGroup } from '../../../shared/components/Card';
import { ToggleRow } from '../../../shared/components/ToggleRow';
import type { VehicleForm } from '../hooks/useVehicleForm';
import { EXEMPTION_KIND_ICONS, EXEMPTIONS_ICON } from '../icons';

export function ExemptionToggles({ form: { control } }: { form: VehicleForm }): ReactElement {
  const { t } = useTranslation();
  const { field: enabledField } = useController({ control, name: 'useExemptions' });
  const { field: kindsField } = useController({ control, name: 'exemptionKinds' });

  function setKindAllowed(changedKind: ExemptionKind, isAllowed: boolean): void {
    kindsField.onChange(
      zExemptionKind.options.filter(kind =>
        kind === changedKind ? isAllowed : kindsField.value.includes(kind),
      ),
    );
  }

  return (
    <RowGroup>
      <ToggleRow
        label={t('vehicle.useExemptions')}
        icon={EXEMPTIONS_ICON}
        iconColor="exemption"
        value={enabledField.value}
        onChange={enabledField.onChange}
      />
      {zExemptionKind.options.map(kind => (
        <ToggleRow
          key={kind}
          label={t(`vehicle.exemptionKinds.${kind}`)}
          icon={EXEMPTION_KIND_ICONS[kind]}
          iconColor="exemption"
          value={enabledField.value && kindsField.value.includes(kind)}
          isDisabled={!enabledField.value}
          onChange={isAllowed => setKindAllowed(kind, isAllowed)}
        />
      ))}
    </RowGroup>
  );
}
