import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import Button from '@/components/Button'
import Stack from '@/components/Stack'
import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { type CatalogPart, createPlannedPart, findBuildState } from '@/domain/catalog'
import type { ChatMessage } from '@/domain/chat'
import { listAttributeDeltas } from '@/domain/systems'
import { getAttributeDeltaLabels } from '@/lang/partLabels'
import { useCurrentParts } from '@/screens/assistant/useCurrentParts'
import PartCard from '@/screens/catalog/PartCard'
import { useVehicleRecords } from '@/store/recordHooks'
import { createRecordId } from '@/utils/ids'

interface RecommendationProps {
  message: ChatMessage
}

/** The cards of an answer's parts, and a button that plans those that the build lacks. */
const Recommendation = ({ message }: RecommendationProps) => {
  const { vehicleId } = message
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const { saveRecords } = useRecordActions()
  const parts = useCurrentParts(message)
  const buildParts = useVehicleRecords('buildPart', vehicleId)
  const [isSaving, setIsSaving] = useState(false)
  const newParts = parts.filter((part) => findBuildState(part.id, buildParts) === null)

  const getMainEffect = ({ powerDeltaKw, attributeDeltas }: CatalogPart) => {
    if (powerDeltaKw > 0) {
      return `${translate('common.power')} ${formatter.formatQuantityDelta('power', powerDeltaKw)}`
    }
    const deltas = listAttributeDeltas(attributeDeltas).map(({ delta }) => delta)
    const labels = getAttributeDeltaLabels(translate, formatter, attributeDeltas)
    return labels[deltas.indexOf(Math.max(...deltas))]
  }

  const addToPlan = async () => {
    const { locale } = formatter
    setIsSaving(true)
    const isSaved = await saveRecords(
      newParts.map((part) => ({
        type: 'buildPart',
        record: createPlannedPart(part, { id: createRecordId(), vehicleId, locale }),
      })),
    )
    setIsSaving(false)
    if (isSaved) {
      showToast({
        message: translate('assistant.addedToPlan', { count: newParts.length }),
        tone: 'success',
        action: {
          label: translate('catalog.viewPlan'),
          onPress: () => navigation.navigate('BuildList', { vehicleId }),
        },
      })
    }
  }

  return (
    <Stack gap="sm">
      {parts.map((part) => (
        <PartCard
          key={part.id}
          part={part}
          caption={getMainEffect(part)}
          buildState={findBuildState(part.id, buildParts)}
          onPress={() => navigation.navigate('PartDetail', { partId: part.id, vehicleId })}
        />
      ))}
      {newParts.length > 0 && (
        <Button
          variant="secondary"
          icon="playlist-plus"
          label={translate('assistant.addToPlan', { count: newParts.length })}
          isLoading={isSaving}
          onPress={() => void addToPlan()}
        />
      )}
    </Stack>
  )
}

export default Recommendation
