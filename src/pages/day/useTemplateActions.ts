import { listTakenNames } from '../../domain/catalog/listTakenNames';
import type { NamedTemplate } from '../../domain/day/DayTemplate';
import { applyTemplate } from '../../domain/day/applyTemplate';
import { editDay } from '../../domain/day/editDay';
import { useCatalog } from '../../hooks/useCatalog';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { addDayType } from '../../services/catalog/addCatalogItems';
import { findEditError } from './dayEdit';
import { useDayEdit } from './useDayEdit';

interface TemplateActions {
  /** Fills in the open day, after confirmation when it is not empty. */
  selectTemplate(template: NamedTemplate): Promise<void>;
  /** Asks for a name and saves the open day as a day type. */
  promptForDayType(): void;
}

export function useTemplateActions(): TemplateActions {
  const localization = useLocalization();
  const { t } = localization;
  const catalog = useCatalog();
  const { confirmAction, promptForName } = useDialogs();
  const { getEdit, updateDay, overwriteDay } = useDayEdit();
  const showToast = useToast();
  const createDayType = useService(addDayType);

  async function saveDayType(name: string): Promise<boolean> {
    const { hours, placeId, leaveKind, allowance, status } = getEdit().day;
    const result = await createDayType({ name, hours, placeId, leaveKind, allowance });
    // Linking the day to its new type is an edit, which would return a checked day to draft.
    if (result.isSuccess && status !== 'checked') {
      updateDay((day) => editDay(day, { dayTypeId: result.value.id }));
    }
    return result.isSuccess;
  }

  return {
    async selectTemplate(template) {
      const isConfirmed =
        getEdit().day.status === 'empty' ||
        (await confirmAction({
          title: t('day.overwrite.title', { name: template.name }),
          message: t('day.overwrite.message'),
          confirmLabel: t('day.overwrite.confirm'),
        }));
      if (isConfirmed) {
        overwriteDay((day) => applyTemplate(day, template, catalog));
      }
    },

    promptForDayType() {
      const message = findEditError(getEdit(), localization);
      if (message) {
        showToast({ kind: 'error', message });
        return;
      }
      promptForName({
        title: t('day.newDayType.title'),
        message: t('day.newDayType.message'),
        label: t('day.nameLabel'),
        placeholder: t('day.newDayType.placeholder'),
        takenNames: listTakenNames(catalog.dayTypes),
        onSubmit: saveDayType,
      });
    },
  };
}
