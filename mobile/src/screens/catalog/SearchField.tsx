import { StyleSheet, TextInput } from 'react-native'

import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import { useTranslate } from '@/context/SettingsContext'
import { MAX_QUERY_LENGTH } from '@/domain/catalogFilter'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { textStyles } from '@/theme/typography'

interface SearchFieldProps {
  value: string
  onChange: (value: string) => void
}

const SearchField = ({ value, onChange }: SearchFieldProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const label = translate('catalog.search')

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
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={translate('catalog.clearSearch')}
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
