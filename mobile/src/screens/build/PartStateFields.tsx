import { type Control, useController, useWatch } from 'react-hook-form'

import Field from '@/components/form/Field'
import SegmentedControl from '@/components/SegmentedControl'
import { useTranslate } from '@/context/SettingsContext'
import type { BuildPart, Draft } from '@/domain/records'
import PartEventFields from '@/screens/build/PartEventFields'
import type { PartFormValues } from '@/screens/build/partFormValues'

const SELECTABLE_STATES = ['planned', 'purchased', 'installed'] as const

interface PartStateFieldsProps {
  control: Control<PartFormValues>
  part: Draft<BuildPart>
}

/** A part with an install history changes state only by Remove and Reinstall, which extend it. */
const PartStateFields = ({ control, part }: PartStateFieldsProps) => {
  const translate = useTranslate()
  const { field: state } = useController({ control, name: 'state' })
  const [installedAt, removedAt] = useWatch({ control, name: ['installedAt', 'removedAt'] })
  const hasHistory = part.state === 'removed' || part.previousInstalls.length > 0

  return (
    <>
      {!hasHistory && (
        <Field label={translate('build.state')}>
          <SegmentedControl
            label={translate('build.state')}
            options={SELECTABLE_STATES.map((value) => ({
              value,
              label: translate(`parts.states.${value}`),
            }))}
            value={state.value}
            onChange={state.onChange}
          />
        </Field>
      )}
      {(state.value === 'installed' || state.value === 'removed') && (
        <PartEventFields
          control={control}
          action="install"
          dateName="installedAt"
          odometerName="installedOdoKm"
          minimumDate={part.previousInstalls.at(-1)?.removedAt}
          maximumDate={removedAt}
        />
      )}
      {state.value === 'removed' && (
        <PartEventFields
          control={control}
          action="remove"
          dateName="removedAt"
          odometerName="removedOdoKm"
          minimumDate={installedAt}
        />
      )}
    </>
  )
}

export default PartStateFields
