import { useMemo, useState } from 'react'

import Button from '@/components/Button'
import Icon from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getToday } from '@/domain/calendarDate'
import { createBuildSheet } from '@/exporters/buildSheet/buildSheet'
import { countPages } from '@/exporters/buildSheet/pagination'
import type { BuildSheetOptions } from '@/exporters/buildSheet/types'
import { CSV_KINDS } from '@/exporters/csvExport'
import type { VehicleHistory } from '@/exporters/types'
import SheetOptions from '@/screens/export/SheetOptions'
import SheetPreview from '@/screens/export/SheetPreview'
import { useExport } from '@/screens/export/useExport'
import { FEATURE_ICONS } from '@/theme/icons'

// Bills often show a home address, so they are left out until the owner asks for them.
const DEFAULT_OPTIONS: BuildSheetOptions = {
  includesVin: true,
  includesPrices: true,
  includesLaps: true,
  includesBills: false,
}

const CSV_ICONS = {
  serviceEntries: FEATURE_ICONS.Service,
  laps: FEATURE_ICONS.Track,
  parts: 'format-list-checks',
} as const

interface ExportFormProps {
  history: VehicleHistory
}

const ExportForm = ({ history }: ExportFormProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const [options, setOptions] = useState(DEFAULT_OPTIONS)
  const { pendingExport, exportPdf, exportCsv } = useExport(history)
  const sheet = useMemo(
    () => createBuildSheet(history, options, { translate, formatter }, getToday()),
    [history, options, translate, formatter],
  )
  const pageCount = useMemo(() => countPages(sheet), [sheet])

  return (
    <Screen
      title={translate('transfer.export.title')}
      footer={
        <Button
          label={translate('transfer.export.sharePdf')}
          icon="export-variant"
          isLoading={pendingExport === 'pdf'}
          onPress={() => void exportPdf(sheet)}
        />
      }
    >
      <SectionHeader title={translate('transfer.export.include')} />
      <SheetOptions history={history} options={options} onChange={setOptions} />
      <SectionHeader
        title={translate('transfer.export.preview')}
        detail={translate('transfer.export.pageCount', { count: pageCount })}
      />
      <SheetPreview vehicle={history.vehicle} sheet={sheet} />
      <SectionHeader title={translate('transfer.export.spreadsheets')} />
      <ListGroup>
        {CSV_KINDS.map((kind) => {
          const count = history[kind].length
          return (
            <ListRow
              key={kind}
              icon={CSV_ICONS[kind]}
              title={translate(`transfer.export.csv.${kind}`)}
              subtitle={
                count > 0
                  ? translate(`transfer.counts.${kind}`, { count })
                  : translate('transfer.export.nothingToExport')
              }
              trailing={count > 0 && <Icon name="export-variant" size={22} color="textSecondary" />}
              onPress={count > 0 ? () => void exportCsv(kind) : undefined}
            />
          )
        })}
      </ListGroup>
    </Screen>
  )
}

export default ExportForm
