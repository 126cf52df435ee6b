import { useState } from 'react'

import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import DoneStep from '@/screens/import/DoneStep'
import PreviewStep from '@/screens/import/PreviewStep'
import ReadingStep from '@/screens/import/ReadingStep'
import SourceStep from '@/screens/import/SourceStep'
import { useImportFlow } from '@/screens/import/useImportFlow'
import { useIsHistoryLoaded, useRecord } from '@/store/recordHooks'

const ImportScreen = ({ route }: RouteProps<'ImportRecords'>) => {
  const { vehicleId, kind, trackId } = route.params
  const translate = useTranslate()
  const vehicle = useRecord('vehicle', vehicleId)
  const isHistoryLoaded = useIsHistoryLoaded()
  const { step, chooseFile, previewText, restart, finish } = useImportFlow()
  const [pastedText, setPastedText] = useState('')
  useDiscardGuard(pastedText.trim() !== '' || step.name === 'preview')
  const title = translate(`transfer.import.title.${kind}`)

  if (!vehicle) {
    return <MissingRecordScreen />
  }
  // Duplicates cannot be found until the vehicle's laps and entries have been read.
  if (!isHistoryLoaded) {
    return (
      <Screen title={title}>
        <Skeleton heights={[280, 120]} />
      </Screen>
    )
  }
  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          vehicle={vehicle}
          kind={kind}
          failure={step.failure}
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onPreviewText={() => previewText(pastedText)}
          onChooseFile={chooseFile}
        />
      )
    case 'reading':
      return (
        <ReadingStep
          title={title}
          fileName={step.fileName}
          fraction={step.fraction}
          onCancel={restart}
        />
      )
    case 'preview':
      return (
        <PreviewStep
          vehicle={vehicle}
          fileName={step.fileName}
          parsedImport={step.parsedImport}
          defaultTrackId={trackId}
          onRestart={restart}
          onImported={(importId) => {
            setPastedText('')
            finish(importId)
          }}
        />
      )
    case 'done':
      return (
        <DoneStep title={title} vehicleId={vehicleId} importId={step.importId} onUndo={restart} />
      )
  }
}

export default ImportScreen
