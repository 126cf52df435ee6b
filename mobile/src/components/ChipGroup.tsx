import { ScrollView, StyleSheet, View } from 'react-native'

import Chip from '@/components/Chip'
import type { SelectionProps } from '@/components/option'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** `scroll` is one line that extends over the page margins. */
  layout?: 'wrap' | 'scroll'
}

const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>) => {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, styles[layout]]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )

  return layout === 'wrap' ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: PAGE_MARGIN },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
})

export default ChipGroup
