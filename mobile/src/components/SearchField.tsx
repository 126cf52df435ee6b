import { StyleSheet, TextInput } from 'react-native'

import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import { useTranslate } from '@/context/SettingsContext'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { textStyles } from '@/theme/typography'

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string
  maxLength: number
  value: string
  onChange: (value: string) => void
}

const SearchField = ({ label, maxLength, value, onChange }: SearchFieldProps) => {
  const { colors, isDark } = useTheme()
  const translate = useTranslate()

  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={maxLength}
        maxFontSizeMultiplier={1.4}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={translate('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
})

export default SearchField
