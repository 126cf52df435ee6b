import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import { type CatalogPart, createPlannedPart } from '@/domain/catalog'
import { useAddToCart } from '@/screens/checkout/useAddToCart'
import { createRecordId } from '@/utils/ids'

export interface PartActions {
  isSaving: boolean
  addToPlan: () => void
  addToCart: () => void
}

/** Each action reports its result in a toast. `onAdded` follows a success. */
export const usePartActions = (
  part: CatalogPart,
  vehicleId: string,
  onAdded?: () => void,
): PartActions => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useSettings().settings
  const { saveRecords } = useRecordActions()
  const addPartToCart = useAddToCart(vehicleId)
  const [isSaving, setIsSaving] = useState(false)

  const savePlannedPart = async () => {
    const record = createPlannedPart(part, { id: createRecordId(), vehicleId, locale })
    const isSaved = await saveRecords([{ type: 'buildPart', record }])
    if (isSaved) {
      showToast({
        message: translate('catalog.addedToPlan'),
        tone: 'success',
        action: {
          label: translate('catalog.viewPlan'),
          onPress: () => navigation.navigate('BuildList', { vehicleId }),
        },
      })
    }
    return isSaved
  }

  const runAction = async (action: () => Promise<boolean>) => {
    setIsSaving(true)
    const isAdded = await action().finally(() => setIsSaving(false))
    if (isAdded) {
      onAdded?.()
    }
  }

  return {
    isSaving,
    addToPlan: () => void runAction(savePlannedPart),
    addToCart: () => void runAction(() => addPartToCart(part)),
  }
}
