import { useMemo } from 'react';
import type { NamedCatalog } from '../domain/catalog/Catalog';
import { localizeCatalog } from '../i18n/localizeCatalog';
import { selectSettings } from '../redux/selectors';
import { useAppSelector } from './useAppStore';
import { useLocalization } from './useLocalization';

export function useCatalog(): NamedCatalog {
  const { t } = useLocalization();
  const catalog = useAppSelector((state) => selectSettings(state).catalog);
  return useMemo(() => localizeCatalog(catalog, t), [catalog, t]);
}
