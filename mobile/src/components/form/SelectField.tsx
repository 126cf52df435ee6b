import { useState } from 'react'

import type { FieldProps } from '@/components/form/Field'
import PickerField from '@/components/form/PickerField'
import type { SelectionProps } from '@/components/option'
import OptionSheet from '@/components/OptionSheet'

/** Selects one option in a sheet. It is disabled while it has no options. */
const SelectField = <Value,>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectionProps<Value> & FieldProps) => {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        isDisabled={options.length === 0}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default SelectField
