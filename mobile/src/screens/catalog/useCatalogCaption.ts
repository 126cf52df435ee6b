import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { useCatalogSnapshot } from '@/screens/catalog/useCatalogSnapshot'

/** Returns the text under the Dashboard's Catalog shortcut, such as `64 parts fit`. */
export const useCatalogCaption = (vehicle: Vehicle): string => {
  const translate = useTranslate()
  const { formatNumber } = useFormatter()
  const { snapshot } = useCatalogSnapshot(vehicle.fitmentKey)

  if (vehicle.fitmentKey === null) {
    return translate('catalog.noFitmentCaption')
  }
  if (snapshot === null) {
    return translate('catalog.browseCaption')
  }
  const count = snapshot.totalCount
  return translate('catalog.fittingCount', { count, number: formatNumber(count) })
}
