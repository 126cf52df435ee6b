import { type ReactNode, type Ref, useState } from 'react'
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native'

import Field, { type FieldProps, fieldStyles } from '@/components/form/Field'
import Text from '@/components/Text'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/typography'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  unit?: string
  trailing?: ReactNode
  /** Draws the border in the success colour. */
  isConfirmed?: boolean
  inputStyle?: StyleProp<TextStyle>
}

const TextField = ({
  label,
  labelDetail,
  hint,
  error,
  style,
  unit,
  trailing,
  isConfirmed,
  inputStyle,
  selectTextOnFocus = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const [hasChangedSinceFocus, setHasChangedSinceFocus] = useState(false)
  // selectTextOnFocus is deferred: to the next layout on Android, to a timer on the web. If it stayed
  // on, it would select text typed in the meantime, and the next key would replace that text.
  const shouldSelectText = selectTextOnFocus && Boolean(inputProps.value) && !hasChangedSinceFocus

  const getBorderColor = () => {
    if (error) {
      return colors.error
    }
    if (isConfirmed) {
      return colors.success
    }
    return isFocused ? colors.text : colors.outline
  }

  return (
    <Field label={label} labelDetail={labelDetail} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          { backgroundColor: colors.surface, borderColor: getBorderColor() },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          selectTextOnFocus={shouldSelectText}
          onChangeText={(text) => {
            setHasChangedSinceFocus(true)
            onChangeText?.(text)
          }}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            setHasChangedSinceFocus(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {unit ? <Text variant="secondary">{unit}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', marginRight: -spacing.md },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
})

export default TextField
