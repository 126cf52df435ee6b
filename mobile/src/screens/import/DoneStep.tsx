import { useNavigation } from '@react-navigation/native'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useTranslate } from '@/context/SettingsContext'
import { usePastImports } from '@/screens/import/usePastImports'

interface DoneStepProps {
  title: string
  vehicleId: string
  importId: string
  onUndo: () => void
}

const DoneStep = ({ title, vehicleId, importId, onUndo }: DoneStepProps) => {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { pastImports, undoImport } = usePastImports(vehicleId)
  const pastImport = pastImports.find((item) => item.importId === importId)
  const kind = pastImport?.type === 'lap' ? 'laps' : 'serviceEntries'

  const handleUndo = () => {
    if (pastImport) undoImport(pastImport)
    onUndo()
  }

  return (
    <Screen title={title}>
      <EmptyState
        icon="check"
        title={translate(`transfer.import.done.${kind}`, {
          count: pastImport?.recordIds.length ?? 0,
        })}
        message={translate('transfer.import.doneMessage')}
        action={{ label: translate('common.done'), onPress: () => navigation.goBack() }}
        secondaryAction={{ label: translate('transfer.import.undo'), onPress: handleUndo }}
      />
    </Screen>
  )
}

export default DoneStep
