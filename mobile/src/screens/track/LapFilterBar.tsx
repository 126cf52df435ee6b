import { useMemo, useState } from 'react'

import Chip from '@/components/Chip'
import type { SelectionProps } from '@/components/option'
import OptionSheet from '@/components/OptionSheet'
import Row from '@/components/Row'
import { useTranslate } from '@/context/SettingsContext'
import { listTires, type LapFilter } from '@/domain/lapList'
import { TRACK_CONDITIONS, type Lap } from '@/domain/records'
import { CONDITION_ICONS } from '@/screens/track/conditionIcons'

/** Shows the filter's name until a value is chosen. */
const FilterChip = <Value,>(props: SelectionProps<Value | null>) => {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = props.options.find(({ value }) => value !== null && value === props.value)

  return (
    <>
      <Chip
        label={selectedOption?.label ?? props.label}
        isSelected={props.value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  )
}

interface LapFilterBarProps {
  laps: readonly Lap[]
  filter: LapFilter
  onChange: (filter: LapFilter) => void
}

const LapFilterBar = ({ laps, filter, onChange }: LapFilterBarProps) => {
  const translate = useTranslate()
  const tires = useMemo(() => listTires(laps), [laps])

  return (
    <Row wrap gap="sm" rowGap="none">
      <FilterChip
        label={translate('track.conditions')}
        options={[
          { value: null, label: translate('track.allConditions'), icon: 'filter-off-outline' },
          ...TRACK_CONDITIONS.map((value) => ({
            value,
            label: translate(`common.conditions.${value}`),
            icon: CONDITION_ICONS[value],
          })),
        ]}
        value={filter.conditions}
        onChange={(conditions) => onChange({ ...filter, conditions })}
      />
      {(tires.length > 0 || filter.tire !== null) && (
        <FilterChip
          label={translate('track.tires')}
          options={[
            { value: null, label: translate('track.allTires') },
            ...tires.map((tire) => ({ value: tire, label: tire })),
          ]}
          value={filter.tire}
          onChange={(tire) => onChange({ ...filter, tire })}
        />
      )}
    </Row>
  )
}

export default LapFilterBar
