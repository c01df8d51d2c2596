import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { editDay } from '../../domain/day/editDay';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

export function NoteField(): ReactNode {
  const { t } = useLocalization();
  const { isReadOnly } = useOpenDay();
  const { updateDay } = useDayEdit();
  const note = useEditValue(({ day }) => day.note);
  if (isReadOnly && note === '') {
    return null;
  }
  return (
    <TextField
      label={t('day.note')}
      placeholder={t('day.notePlaceholder')}
      variant="body"
      multiline
      textAlignVertical="top"
      readOnly={isReadOnly}
      value={note}
      error={
        note.length > MAX_NOTE_LENGTH ? t('day.limits.note', { max: MAX_NOTE_LENGTH }) : undefined
      }
      onChangeText={(text) => updateDay((day) => editDay(day, { note: text }))}
    />
  );
}
