import { useState } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import Button from '@/components/Button'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import Row from '@/components/Row'
import SectionHeader from '@/components/SectionHeader'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { RANGES } from '@/domain/limits'
import { createIntegerCodec, createQuantityCodec } from '@/domain/numberCodec'
import { ATTRIBUTE_KEYS, type AttributeKey, SYSTEM_ATTRIBUTES } from '@/domain/systems'
import type { PartFormValues } from '@/screens/build/partFormValues'

interface PartEffectFieldsProps {
  control: Control<PartFormValues>
}

const PartEffectFields = ({ control }: PartEffectFieldsProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const [system, attributeDeltas] = useWatch({ control, name: ['system', 'attributeDeltas'] })
  const isTextLarge = useIsTextLarge()
  const [isExpanded, setIsExpanded] = useState(false)

  // An attribute of another system is never hidden while it has a value.
  const systemAttributes: readonly AttributeKey[] = SYSTEM_ATTRIBUTES[system]
  const otherAttributes = ATTRIBUTE_KEYS.filter(
    (attribute) => !systemAttributes.includes(attribute),
  )
  const visibleAttributes = [
    ...systemAttributes,
    ...otherAttributes.filter((attribute) => isExpanded || attributeDeltas[attribute] !== null),
  ]

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="powerDeltaKw"
          label={translate('build.powerChange')}
          placeholder="0"
          codec={createQuantityCodec(formatter, 'power', 1)}
          range={RANGES.powerDeltaKw}
        />
        <FormNumberField
          control={control}
          name="torqueDeltaNm"
          label={translate('build.torqueChange')}
          placeholder="0"
          codec={createQuantityCodec(formatter, 'torque', 1)}
          range={RANGES.torqueDeltaNm}
        />
      </FieldRow>
      <SectionHeader title={translate('build.points')} />
      <Row wrap align="flex-end">
        {visibleAttributes.map((attribute) => (
          <FormNumberField
            key={attribute}
            control={control}
            name={`attributeDeltas.${attribute}`}
            label={translate(`parts.attributes.${attribute}`)}
            placeholder="0"
            codec={createIntegerCodec(formatter)}
            range={RANGES.attributeDelta}
            onFocus={() => setIsExpanded(isExpanded || otherAttributes.includes(attribute))}
            style={isTextLarge ? styles.wideAttribute : styles.attribute}
          />
        ))}
      </Row>
      {!isExpanded && (
        <Button
          variant="text"
          label={translate('build.showOtherAttributes')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  attribute: { flexBasis: 108, flexGrow: 1 },
  wideAttribute: { width: '100%' },
})

export default PartEffectFields
