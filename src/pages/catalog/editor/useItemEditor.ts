import { useState } from 'react';
import type { StringSchema } from 'yup';
import { createNameSchema } from '../../../components/form/inputSchemas';
import { findById } from '../../../domain/catalog/Catalog';
import type { CatalogItemType } from '../../../domain/catalog/CatalogItemType';
import { isSameName } from '../../../domain/catalog/isSameName';
import { listTakenNames } from '../../../domain/catalog/listTakenNames';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useService } from '../../../hooks/useService';
import { useToast } from '../../../hooks/useToast';
import { planItemRemoval, removeCatalogItem } from '../../../services/catalog/removeCatalogItem';

interface NamedItem {
  id: string;
  name: string;
  archived?: boolean;
}

interface ItemEditor<Item> {
  /** The item when the screen opened, or `undefined` for a new one. */
  item: Item | undefined;
  nameSchema: StringSchema;
  /** The props for `FormScreen`. */
  screenProps: { title: string; onDelete?: () => Promise<boolean> };
}

/** What the editors of all four lists share: the title, the name's rules and removal. */
export function useItemEditor<Item extends NamedItem>(
  type: CatalogItemType,
  items: Item[],
  itemId: string | null = null,
): ItemEditor<Item> {
  const localization = useLocalization();
  const { t } = localization;
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const planRemoval = useService(planItemRemoval);
  const removeItem = useService(removeCatalogItem);
  const [item] = useState(findById(items, itemId));
  // Two devices can create the same name, so an item may always keep its own.
  const takenNames = listTakenNames(items).filter((name) => !isSameName(name, item?.name ?? ''));

  async function confirmAndRemove({ id, name }: Item): Promise<boolean> {
    const planResult = await planRemoval(type, id);
    if (!planResult.isSuccess) {
      return false;
    }
    const { action, reason } = planResult.value;
    const isConfirmed = await confirmAction({
      title: t(`catalog.removal.${action}.title`, { name }),
      message: t(`catalog.removal.reasons.${reason}`),
      confirmLabel: t(`catalog.removal.${action}.confirm`),
      isDestructive: action === 'delete',
    });
    if (!isConfirmed) {
      return false;
    }
    const result = await removeItem(type, id);
    if (result.isSuccess) {
      showToast({ kind: 'success', message: t(`catalog.removal.${result.value.action}.done`) });
    }
    return result.isSuccess;
  }

  return {
    item,
    nameSchema: createNameSchema(localization, takenNames),
    screenProps: item
      ? { title: t(`catalog.${type}.edit`), onDelete: () => confirmAndRemove(item) }
      : { title: t(`catalog.${type}.add`) },
  };
}
