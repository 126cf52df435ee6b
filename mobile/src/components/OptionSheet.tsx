import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import type { SelectionProps } from '@/components/option'
import Sheet from '@/components/Sheet'
import SheetRows from '@/components/SheetRows'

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
    <SheetRows role="radiogroup" aria-label={label} hasIcons={options.some(({ icon }) => icon)}>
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
    </SheetRows>
  </Sheet>
)

export default OptionSheet
