import { type Control, useController } from 'react-hook-form'

import ChipGroup from '@/components/ChipGroup'
import Field from '@/components/form/Field'
import SelectField from '@/components/form/SelectField'
import { useTranslate } from '@/context/SettingsContext'
import { SYSTEM_PART_GROUPS, VEHICLE_SYSTEMS } from '@/domain/systems'
import { getPartGroupLabel } from '@/lang/partLabels'
import type { PartFormValues } from '@/screens/build/partFormValues'

interface PartTypeFieldsProps {
  control: Control<PartFormValues>
}

const PartTypeFields = ({ control }: PartTypeFieldsProps) => {
  const translate = useTranslate()
  const { field: system } = useController({ control, name: 'system' })
  const { field: group } = useController({ control, name: 'exclusiveGroup' })
  // A catalog part can have a group of the retailer's own.
  const groups = new Set([...SYSTEM_PART_GROUPS[system.value], group.value, null])

  return (
    <>
      <Field label={translate('build.system')}>
        <ChipGroup
          label={translate('build.system')}
          options={VEHICLE_SYSTEMS.map((value) => ({
            value,
            label: translate(`parts.systems.${value}`),
          }))}
          value={system.value}
          onChange={(value) => {
            if (value !== system.value) {
              system.onChange(value)
              group.onChange(null)
            }
          }}
        />
      </Field>
      <SelectField
        label={translate('build.partType')}
        hint={translate('build.partTypeHint')}
        options={[...groups].map((value) => ({
          value,
          label:
            value === null ? translate('build.otherPartType') : getPartGroupLabel(translate, value),
        }))}
        value={group.value}
        onChange={group.onChange}
      />
    </>
  )
}

export default PartTypeFields
