import { object, string, type ObjectSchema } from 'yup';
import type { PairingDetails } from '../../domain/sync/pairingPayload';
import { parseServerUrl } from '../../domain/sync/parseServerUrl';
import { parseRecoveryCode } from '../../domain/sync/recoveryCode';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocalization } from '../../hooks/useLocalization';

export function usePairingSchema(): ObjectSchema<Partial<PairingDetails>> {
  const { t } = useLocalization();
  const { buildConfiguration } = useAdapters();
  return object({
    serverUrl: string().test((text = '', { createError }) => {
      const result = parseServerUrl(text, buildConfiguration);
      return 'errorCode' in result
        ? createError({ message: t(`sync.serverUrlErrors.${result.errorCode}`) })
        : true;
    }),
    recoveryCode: string().test((text = '', { createError }) => {
      const result = parseRecoveryCode(text);
      return 'errorCode' in result
        ? createError({ message: t(`sync.recoveryCodeErrors.${result.errorCode}`) })
        : true;
    }),
  });
}
