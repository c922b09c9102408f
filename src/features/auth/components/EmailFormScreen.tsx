import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { zEmailCodeRequest } from '../../../shared/api/generated/zod.gen';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';

const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(zEmailCodeRequest.shape.email),
});

interface EmailFormScreenProps {
  accountKind: 'personal' | 'work';
  initialEmail?: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (email: string) => void;
  onEdit: () => void;
  /** The outcome of the last submission. */
  children: ReactNode;
}

/** The first step of both kinds of sign-in. */
export function EmailFormScreen({
  accountKind,
  initialEmail = '',
  submitLabel,
  isSubmitting,
  onSubmit,
  onEdit,
  children,
}: EmailFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <Screen
      title={t(`auth.${accountKind}.title`)}
      onBack={() => navigation.goBack()}
      footer={
        <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitForm()} />
      }
    >
      <AppText color="secondary" style={styles.introduction}>
        {t(`auth.${accountKind}.introduction`)}
      </AppText>
      <TextField
        ref={field.ref}
        label={t(`auth.${accountKind}.label`)}
        placeholder={t(`auth.${accountKind}.placeholder`)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={field.value}
        error={fieldState.invalid ? t('auth.invalidEmail') : undefined}
        onChangeText={text => {
          field.onChange(text);
          onEdit();
        }}
        onSubmitEditing={() => void submitForm()}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.lg },
});
