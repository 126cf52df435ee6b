import { type Control, useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import TextField from '@/components/form/TextField'
import { useTranslate } from '@/context/SettingsContext'
import { isSuspiciouslyFast } from '@/domain/lapEntry'
import { applyLapTimeMask, formatLapGap, formatLapTime, parseLapTimeInput } from '@/domain/lapTime'
import { isInRange, RANGES } from '@/domain/limits'
import type { LapFormValues } from '@/screens/track/lapFormValues'
import { textStyles } from '@/theme/typography'
import { joinLabels } from '@/utils/joinLabels'

const MAX_TEXT_LENGTH = 12

interface LapTimeFieldProps {
  control: Control<LapFormValues>
  /** The best of the other laps on the chosen track. */
  bestTimeMs: number | undefined
  autoFocus: boolean
}

const LapTimeField = ({ control, bestTimeMs, autoFocus }: LapTimeFieldProps) => {
  const translate = useTranslate()

  const validateText = (text: string) => {
    const parsedMs = parseLapTimeInput(text)
    if (parsedMs === null) {
      return translate('track.invalidTime')
    }
    return isInRange(parsedMs, RANGES.lapTimeMs) ? undefined : translate('track.timeOutOfRange')
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'timeText', rules: { validate: validateText } })
  const timeMs = validateText(value) ? null : parseLapTimeInput(value)

  const hint = timeMs
    ? joinLabels([
        formatLapTime(timeMs) !== value &&
          translate('common.field.readAs', { value: formatLapTime(timeMs) }),
        bestTimeMs !== undefined &&
          translate('track.gapToBest', { gap: formatLapGap(timeMs - bestTimeMs) }),
      ])
    : ''

  return (
    <>
      <TextField
        ref={ref}
        label={translate('track.lapTime')}
        labelDetail={
          bestTimeMs ? translate('track.bestTime', { time: formatLapTime(bestTimeMs) }) : undefined
        }
        value={value}
        onChangeText={(text) => onChange(applyLapTimeMask(value, text))}
        onBlur={onBlur}
        placeholder="m:ss.sss"
        keyboardType="decimal-pad"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={1.2}
        autoFocus={autoFocus}
        selectTextOnFocus
        hint={hint || translate('track.timeHint')}
        error={fieldState.error?.message}
        inputStyle={styles.input}
      />
      {timeMs && bestTimeMs && isSuspiciouslyFast(timeMs, bestTimeMs) ? (
        <Banner tone="warning" icon="alert-outline" message={translate('track.suspiciousTime')} />
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  input: { ...textStyles.figureLarge, paddingVertical: 6, textAlign: 'center' },
})

export default LapTimeField
