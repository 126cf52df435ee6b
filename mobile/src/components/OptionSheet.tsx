import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import type { SelectionProps } from '@/components/option'
import Sheet from '@/components/Sheet'
import { PAGE_MARGIN } from '@/theme/metrics'

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void
}

const OptionSheet = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) => (
  <Sheet title={label} onClose={onClose}>
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            trailing={option.value === value && <Icon name="check" color="accentText" />}
            onPress={() => {
              onClose()
              onChange(option.value)
            }}
          />
        ))}
      </ListGroup>
    </View>
  </Sheet>
)

const styles = StyleSheet.create({
  rows: { marginHorizontal: -PAGE_MARGIN },
})

export default OptionSheet
