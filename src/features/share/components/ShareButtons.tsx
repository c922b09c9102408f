import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { copyMessage, shareMessage, type ShareMessage } from '../shareActions';

interface ShareButtonsProps {
  message: ShareMessage;
  onShared: () => void;
}

/** Share and Copy. They show their own results, because a modal sheet covers toasts. */
export function ShareButtons({ message, onShared }: ShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sharing = useMutation({ mutationFn: shareMessage });
  const [copiedText, setCopiedText] = useState('');
  const isCopied = copiedText === message.text;

  function handleShare(): void {
    sharing.mutate(message, { onSuccess: outcome => outcome === 'shared' && onShared() });
  }

  function handleCopy(): void {
    copyMessage(message);
    setCopiedText(message.text);
  }

  return (
    <View style={styles.container}>
      {sharing.data === 'failed' && <Notice tone="danger" message={t('share.failed')} />}
      <View style={styles.buttons}>
        <Button
          icon="share-variant"
          label={t('share.share')}
          isLoading={sharing.isPending}
          onPress={handleShare}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isCopied ? 'check' : 'content-copy'}
          label={t(isCopied ? 'share.copied' : 'share.copy')}
          onPress={handleCopy}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
