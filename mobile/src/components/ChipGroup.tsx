import { useEffect, useRef, useState } from 'react'
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native'

import Chip from '@/components/Chip'
import type { SelectionProps } from '@/components/option'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'

/** How far from the left edge a scrolling group shows its selected chip. */
const SELECTED_CHIP_POSITION = 120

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
  const scrollView = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Record<string, number>>({})
  const selectedOffset = offsets[String(value)]

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_POSITION) })
    }
  }, [selectedOffset])

  const recordOffset = (key: string) => (event: LayoutChangeEvent) => {
    const { x } = event.nativeEvent.layout
    setOffsets((current) => ({ ...current, [key]: x }))
  }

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
          onLayout={layout === 'scroll' ? recordOffset(String(option.value)) : undefined}
        />
      ))}
    </View>
  )

  return layout === 'wrap' ? (
    chips
  ) : (
    <ScrollView
      ref={scrollView}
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
