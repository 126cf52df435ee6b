import { Keyboard, StyleSheet } from 'react-native'

import Field, { type FieldProps, fieldStyles } from '@/components/form/Field'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useTranslate } from '@/context/SettingsContext'
import { spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/typography'

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined
  icon?: IconName
  isDisabled?: boolean
  onPress: () => void
}

/** Looks like a text field and opens a picker. */
const PickerField = ({
  valueText,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const text = valueText ?? translate('common.choose')

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss()
          onPress()
        }}
        style={[
          fieldStyles.box,
          {
            backgroundColor: isDisabled ? colors.surfaceVariant : colors.surface,
            borderColor: fieldProps.error ? colors.error : colors.outline,
          },
        ]}
      >
        <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </Field>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm, fontFamily: FONT_FAMILIES.medium },
})

export default PickerField
