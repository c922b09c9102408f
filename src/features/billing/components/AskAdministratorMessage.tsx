import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrganisationRefusal } from '../../../shared/api/organisationRefusal';
import type { IconName } from '../../../shared/components/Icon';
import { StateMessage } from '../../../shared/components/StateMessage';

const REFUSAL_ICONS: Record<OrganisationRefusal, IconName> = {
  member_removed: 'account-remove-outline',
  member_not_listed: 'account-question-outline',
  seat_limit_reached: 'account-group-outline',
  licence_expired: 'calendar-remove-outline',
};

interface AskAdministratorMessageProps {
  refusal: OrganisationRefusal;
  children: ReactNode;
}

export function AskAdministratorMessage({
  refusal,
  children,
}: AskAdministratorMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={REFUSAL_ICONS[refusal]}
      iconColor="exemption"
      title={t('billing.refused.title')}
      message={t(`billing.refused.${refusal}`)}
    >
      {children}
    </StateMessage>
  );
}
