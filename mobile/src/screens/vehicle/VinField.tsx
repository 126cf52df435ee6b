import { getStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { Platform, StyleSheet } from 'react-native'

import TextField from '@/components/form/TextField'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import { useTranslate } from '@/context/SettingsContext'
import { findVinFormatProblem, findVinProblem, normalizeVin, VIN_LENGTH } from '@/domain/vin'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'
import { spacing } from '@/theme/metrics'
import { FONT_FAMILIES } from '@/theme/typography'

/** Leaves room for the spaces and dashes of a pasted VIN. */
const MAX_TEXT_LENGTH = 40

interface VinFieldProps {
  control: Control<VehicleFormValues>
  /** An optional VIN can be an import's, so its check digit is not verified. */
  isOptional?: boolean
  isConfirmed?: boolean
  onVinChange?: (vin: string) => void
}

const VinField = ({ control, isOptional, isConfirmed, onVinChange }: VinFieldProps) => {
  const translate = useTranslate()
  const [isFocused, setIsFocused] = useState(false)
  const findProblem = (vin: string) =>
    vin === '' ? null : (isOptional ? findVinFormatProblem : findVinProblem)(vin)
  const {
    field: { ref, value: vin, onChange },
    fieldState,
  } = useController({
    control,
    name: 'vin',
    rules: { validate: (text) => findProblem(text) === null },
  })

  const problem = findProblem(vin)
  const isStillTyping =
    problem === 'length' && vin.length < VIN_LENGTH && isFocused && !fieldState.invalid

  const handleChangeText = (text: string) => {
    const normalizedVin = normalizeVin(text).slice(0, MAX_TEXT_LENGTH)
    onChange(normalizedVin)
    onVinChange?.(normalizedVin)
  }

  const pasteButton = vin === '' && (
    <IconButton
      icon="content-paste"
      color="accentText"
      label={translate('vehicle.paste')}
      onPress={async () => handleChangeText(await getStringAsync())}
    />
  )

  return (
    <TextField
      ref={ref}
      label={translate('vehicle.vin')}
      labelDetail={
        isOptional && vin === '' ? translate('common.optional') : `${vin.length}/${VIN_LENGTH}`
      }
      value={vin}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // Both show letters and digits without suggestions.
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
      maxLength={MAX_TEXT_LENGTH}
      maxFontSizeMultiplier={1.2}
      inputStyle={styles.input}
      isConfirmed={isConfirmed}
      trailing={isConfirmed ? <Icon name="check-circle" color="success" /> : pasteButton}
      error={problem && !isStillTyping ? translate(`vehicle.vinProblems.${problem}`) : undefined}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: spacing.sm,
    fontFamily: FONT_FAMILIES.condensed,
    fontSize: 22,
    letterSpacing: 1.5,
  },
})

export default VinField
