import ChipGroup from '@/components/ChipGroup'
import Field from '@/components/form/Field'
import { useTranslate } from '@/context/SettingsContext'
import type { TrimChoices, TrimFacet, TrimResolution, TrimVariant } from '@/domain/trims'
import { BASE_TRIM } from '@/domain/vehicle'
import type { Translate } from '@/lang/i18n'

const getValueLabel = (translate: Translate, facet: TrimFacet, variant: TrimVariant): string => {
  switch (facet) {
    case 'trim':
      return variant.trim === BASE_TRIM ? translate('vehicle.baseTrim') : variant.trim
    case 'generation':
      return variant.generation
    case 'bodyType':
      return translate(`vehicle.bodyTypes.${variant.bodyType}`)
    case 'driveType':
      return translate(`vehicle.driveTypes.${variant.driveType}`)
    case 'transmission':
      return translate(`vehicle.transmissions.${variant.transmission}`)
  }
}

interface TrimChoiceFieldsProps {
  resolution: TrimResolution
  onChoose: (choice: TrimChoices) => void
}

/** Asks about each facet in which the remaining variants differ. */
const TrimChoiceFields = ({ resolution, onChoose }: TrimChoiceFieldsProps) => {
  const translate = useTranslate()

  return resolution.alternatives
    .filter(({ variants }) => variants.length > 1)
    .map(({ facet, variants }) => {
      const label = translate(`vehicle.${facet === 'bodyType' ? 'body' : facet}`)
      return (
        <Field key={facet} label={label}>
          <ChipGroup
            label={label}
            options={variants.map((variant) => ({
              value: variant[facet],
              label: getValueLabel(translate, facet, variant),
            }))}
            value={resolution.variant[facet]}
            onChange={(value) => onChoose({ [facet]: value })}
          />
        </Field>
      )
    })
}

export default TrimChoiceFields
