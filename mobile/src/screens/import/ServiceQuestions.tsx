import Field from '@/components/form/Field'
import SelectField from '@/components/form/SelectField'
import SegmentedControl from '@/components/SegmentedControl'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { QUANTITY_UNITS } from '@/domain/units'
import type { QuestionProps } from '@/screens/import/ImportQuestions'

/** LubeLogger exports repairs and services as separate files with the same columns. */
const FALLBACK_TYPES = ['other', 'repair'] as const

const ServiceQuestions = ({ plan, choices, onChange }: QuestionProps) => {
  const translate = useTranslate()
  const fallbackTypeLabel = translate('transfer.import.questions.fallbackType')

  return (
    <>
      {plan.questions.includes('distanceUnit') && (
        <SelectField
          label={translate('transfer.import.questions.distanceUnit')}
          options={QUANTITY_UNITS.distance.map((value) => ({
            value,
            label: translate(`transfer.import.questions.distanceUnits.${value}`),
          }))}
          value={choices.distanceUnit}
          onChange={(distanceUnit) => onChange({ distanceUnit })}
        />
      )}
      {plan.serviceEntries.some((entry) => !entry.type && !entry.exclusionReason) && (
        <Field label={fallbackTypeLabel}>
          <SegmentedControl
            label={fallbackTypeLabel}
            options={FALLBACK_TYPES.map((value) => ({
              value,
              label: translate(`common.serviceTypes.${value}`),
            }))}
            value={choices.fallbackType ?? 'other'}
            onChange={(fallbackType) => onChange({ fallbackType })}
          />
        </Field>
      )}
      <Text variant="caption">{translate('transfer.import.questions.currency')}</Text>
    </>
  )
}

export default ServiceQuestions
