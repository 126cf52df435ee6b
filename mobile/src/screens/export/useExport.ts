import { useState } from 'react'

import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useGarageClient } from '@/context/GarageContext'
import { usePlatform } from '@/context/PlatformContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { loadSheetImages } from '@/exporters/buildSheet/images'
import { renderBuildSheet } from '@/exporters/buildSheet/renderBuildSheet'
import type { BuildSheet } from '@/exporters/buildSheet/types'
import { createCsv, type CsvKind } from '@/exporters/csvExport'
import { createExportFileName } from '@/exporters/fileName'
import type { VehicleHistory } from '@/exporters/types'

/** Runs one export at a time, because a second share sheet cannot open over the first. */
export const useExport = (history: VehicleHistory) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { printer, files, crashReporter } = usePlatform()
  const garageClient = useGarageClient()
  const requestConfirmation = useConfirmation()
  const [pendingExport, setPendingExport] = useState<'pdf' | CsvKind | null>(null)

  const runExport = async (kind: 'pdf' | CsvKind, shareFile: () => Promise<void>) => {
    if (pendingExport !== null) return
    setPendingExport(kind)
    try {
      await shareFile()
    } catch (error) {
      crashReporter.reportError(error, { operation: 'export', kind })
      showToast({ message: translate('transfer.export.failed'), tone: 'error' })
    } finally {
      setPendingExport(null)
    }
  }

  const readDataUri = async (fileName: string) => {
    // Downloads a file that was added on another phone.
    await garageClient.getAttachmentUri(fileName)
    return files.readAsDataUri(fileName)
  }

  const confirmOmission = (count: number) =>
    requestConfirmation({
      title: translate('transfer.export.omittedTitle', { count }),
      message: translate('transfer.export.omittedMessage'),
      confirmLabel: translate('transfer.export.omittedConfirm'),
    })

  return {
    pendingExport,
    exportPdf: (sheet: BuildSheet) =>
      runExport('pdf', async () => {
        const images = await loadSheetImages(sheet, readDataUri)
        if (images.omittedCount > 0 && !(await confirmOmission(images.omittedCount))) return
        await printer.sharePdf(
          renderBuildSheet(sheet, images, await printer.loadFonts(), { translate, formatter }),
          createExportFileName(history.vehicle, translate('transfer.sheet.title'), 'pdf'),
        )
      }),
    exportCsv: (kind: CsvKind) =>
      runExport(kind, () =>
        printer.shareCsv(
          createCsv(kind, history, { translate, formatter }),
          createExportFileName(history.vehicle, translate(`transfer.export.csv.${kind}`), 'csv'),
        ),
      ),
  }
}
