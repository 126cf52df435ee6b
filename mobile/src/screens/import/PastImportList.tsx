import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { toCalendarDate } from '@/domain/calendarDate'
import { usePastImports } from '@/screens/import/usePastImports'
import { FEATURE_ICONS } from '@/theme/icons'

const MAX_VISIBLE_IMPORT_COUNT = 20

interface PastImportListProps {
  vehicleId: string
}

const PastImportList = ({ vehicleId }: PastImportListProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { pastImports, undoImport } = usePastImports(vehicleId)

  if (pastImports.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={translate('transfer.import.pastImports')} />
      <ListGroup>
        {pastImports.slice(0, MAX_VISIBLE_IMPORT_COUNT).map((pastImport) => {
          const { importId, type, recordIds, createdAt } = pastImport
          const kind = type === 'lap' ? 'laps' : 'serviceEntries'
          const title = translate(`transfer.counts.${kind}`, { count: recordIds.length })
          const date = formatter.formatDate(toCalendarDate(new Date(createdAt)))
          return (
            <ListRow
              key={importId}
              icon={type === 'lap' ? FEATURE_ICONS.Track : FEATURE_ICONS.Service}
              title={title}
              subtitle={translate('transfer.import.importedOn', { date })}
              trailing={
                <IconButton
                  icon="undo-variant"
                  label={`${translate('transfer.import.undo')}, ${title}`}
                  onPress={() => undoImport(pastImport)}
                />
              }
            />
          )
        })}
      </ListGroup>
    </>
  )
}

export default PastImportList
