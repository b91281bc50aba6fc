import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { IconButton } from '@/components/ui/icon_button';
import { TextField } from '@/components/ui/text_field';
import { useInputLocale } from '@/hooks/use_input_locale';
import { fromLocalDate, getDateInputPattern, parseDate, toLocalDate } from '@domain/dates';
import { formatFieldInput } from '@domain/field_input';

import { type FieldInputProps, NUMERIC_KEYBOARD } from './field_input_props';

registerTranslation('en', en);

/** The calendar's range. Any other year can be typed. */
const FIRST_YEAR = 1800;
const LAST_YEAR = 2200;

function toCalendarSelection(calendarDate: string | null): Date | undefined {
  const date = calendarDate === null ? undefined : toLocalDate(calendarDate);
  const isInRange = date && date.getFullYear() >= FIRST_YEAR && date.getFullYear() <= LAST_YEAR;
  return isInRange ? date : undefined;
}

export function DateInput({
  field,
  label = field.label,
  hasSuggestions,
  ...inputProps
}: FieldInputProps): ReactElement {
  const locale = useInputLocale();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function confirmDate({ date }: { date: Date | undefined }): void {
    setIsCalendarOpen(false);
    if (date) inputProps.onChangeText(formatFieldInput('date', fromLocalDate(date), locale));
  }

  return (
    <>
      <TextField
        {...inputProps}
        label={label}
        placeholder={getDateInputPattern(locale.dateLayout)}
        keyboardType={NUMERIC_KEYBOARD}
        autoCorrect={false}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            label={`Open calendar for ${label}`}
            onPress={openCalendar}
          />
        }
      />
      {isCalendarOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale="en"
          label={label}
          saveLabel="Done"
          allowEditing={false}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          startWeekOnMonday={locale.dateLayout.order !== 'MDY'}
          date={toCalendarSelection(parseDate(inputProps.value, locale.dateLayout))}
          onConfirm={confirmDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
