import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../../shared/components/TextField';

/** The server's limit. */
const MAX_NAME_LENGTH = 60;

type RegionNameFieldProps = Pick<
  TextInputProps,
  'value' | 'placeholder' | 'autoFocus' | 'onChangeText' | 'onSubmitEditing'
>;

export function RegionNameField(props: RegionNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('offline.name.label')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
