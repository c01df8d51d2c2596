import type { ReactNode } from 'react';
import { FormTextField } from '../../components/form/FormTextField';
import { useLocalization } from '../../hooks/useLocalization';

const EXAMPLE_ADDRESS = 'sync.example.com';

export function ServerAddressField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useLocalization();
  return (
    <FormTextField
      name="serverUrl"
      label={t('sync.serverAddress')}
      placeholder={EXAMPLE_ADDRESS}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}
