import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { toCalendarDate, toLocalDate } from '@/domain/calendarDate'
import type { DatePickerProps } from '@/platform/types'
import { useTheme } from '@/theme/theme'

/** The library throws when the minimum is after the maximum, as a change of time zone can cause. */
const getDateLimits = ({ minimumDate, maximumDate }: DatePickerProps) => {
  const lastDate =
    minimumDate && maximumDate && maximumDate < minimumDate ? minimumDate : maximumDate
  return {
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: lastDate ? toLocalDate(lastDate) : undefined,
  }
}

/** The iOS calendar also reports a change of month or year, so Done confirms the date. */
const IosDatePicker = (props: DatePickerProps) => {
  const translate = useTranslate()
  const { languageTag } = useFormatter()
  const { colors, isDark } = useTheme()
  const [date, setDate] = useState(() => toLocalDate(props.value))

  return (
    <Sheet onClose={props.onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={languageTag}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
        {...getDateLimits(props)}
      />
      <Button
        label={translate('common.done')}
        onPress={() => props.onSelect(toCalendarDate(date))}
      />
    </Sheet>
  )
}

const AndroidDatePicker = (props: DatePickerProps) => {
  // The library reopens its dialog whenever one of these props changes identity.
  const [pickerProps] = useState(() => ({
    value: toLocalDate(props.value),
    onValueChange: (_event: unknown, date: Date) => props.onSelect(toCalendarDate(date)),
    onDismiss: props.onDismiss,
    ...getDateLimits(props),
  }))

  return <DateTimePicker mode="date" {...pickerProps} />
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
})

export default Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker
