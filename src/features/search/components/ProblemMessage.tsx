import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { StateMessage } from '../../../shared/components/StateMessage';
import { spacing } from '../../../shared/constants/theme';
import type { SearchProblem } from '../findPlaces';

const PROBLEM_ICONS = {
  noMatch: { icon: 'map-search-outline', iconColor: 'accent' },
  offline: { icon: 'cloud-off-outline', iconColor: 'exemption' },
  wordsNotFound: { icon: 'map-marker-question-outline', iconColor: 'exemption' },
  wordsOffline: { icon: 'cloud-off-outline', iconColor: 'exemption' },
  failed: { icon: 'alert-circle-outline', iconColor: 'danger' },
} as const;

interface ProblemMessageProps {
  problem: SearchProblem;
  hasResults: boolean;
  onRetry: () => void;
  onSearchAsText: () => void;
}

export function ProblemMessage({
  problem,
  hasResults,
  onRetry,
  onSearchAsText,
}: ProblemMessageProps): ReactElement {
  const { t } = useTranslation();
  if (hasResults) {
    return (
      <Notice
        tone="caution"
        icon="cloud-off-outline"
        message={t('search.offlineResults')}
        style={styles.notice}
      />
    );
  }
  const action: ComponentProps<typeof Button> =
    problem === 'wordsNotFound'
      ? { icon: 'magnify', label: t('search.searchAsText'), onPress: onSearchAsText }
      : { icon: 'refresh', label: t('common.retry'), onPress: onRetry };
  return (
    <View style={styles.message}>
      <StateMessage
        {...PROBLEM_ICONS[problem]}
        title={t(`search.problems.${problem}.title`)}
        message={t(`search.problems.${problem}.message`)}
      >
        {problem !== 'noMatch' && <Button {...action} />}
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xs },
  message: { paddingTop: spacing.lg },
});
