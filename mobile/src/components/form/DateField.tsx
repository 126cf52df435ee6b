import { useState } from 'react'

import type { FieldProps } from '@/components/form/Field'
import PickerField from '@/components/form/PickerField'
import { usePlatform } from '@/context/PlatformContext'
import { useFormatter } from '@/context/SettingsContext'
import { type CalendarDate, getToday } from '@/domain/calendarDate'

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null
  onChange: (date: CalendarDate) => void
  minimumDate?: CalendarDate
  /** Defaults to today. */
  maximumDate?: CalendarDate
}

const DateField = ({
  value,
  onChange,
  minimumDate,
  maximumDate = getToday(),
  ...fieldProps
}: DateFieldProps) => {
  const { DatePicker } = usePlatform()
  const { formatDate } = useFormatter()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        valueText={value === null ? undefined : formatDate(value)}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          value={value ?? maximumDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false)
            onChange(date)
          }}
        />
      )}
    </>
  )
}

export default DateField
