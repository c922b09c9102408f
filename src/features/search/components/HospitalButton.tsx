import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { getKindIcon } from '../utils/placeKinds';

export function HospitalButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        {...getKindIcon('emergency_hospital')}
        title={t('search.hospitals.title')}
        subtitle={t('search.hospitals.subtitle')}
        detail={<Icon name="chevron-right" color="secondary" />}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: 0, paddingHorizontal: spacing.md },
});
