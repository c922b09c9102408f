import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { ModalSheet } from './ModalSheet';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** Why the last attempt to confirm failed. */
  error?: string;
  isLoading?: boolean;
  revealsMap?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  error,
  isLoading,
  revealsMap,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet title={title} revealsMap={revealsMap} onClose={onCancel}>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
