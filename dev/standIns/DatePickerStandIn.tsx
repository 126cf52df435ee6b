import { useState } from 'react'

import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import { useTranslate } from '@/context/SettingsContext'
import type { DatePickerProps } from '@/platform/types'

const DatePickerStandIn = ({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) => {
  const translate = useTranslate()
  const [date, setDate] = useState(value)
  const isInRange = date !== '' && date >= (minimumDate ?? date) && date <= (maximumDate ?? date)

  return (
    <Sheet title={translate('common.date')} onClose={onDismiss}>
      <input
        type="date"
        aria-label={translate('common.date')}
        data-testid="date-input"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
      <Button
        label={translate('common.done')}
        isDisabled={!isInRange}
        onPress={() => onSelect(date)}
      />
    </Sheet>
  )
}

export default DatePickerStandIn
