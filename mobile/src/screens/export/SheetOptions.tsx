import ListGroup from '@/components/ListGroup'
import SwitchRow from '@/components/SwitchRow'
import { useTranslate } from '@/context/SettingsContext'
import { hasBillPhoto } from '@/exporters/buildSheet/buildSheet'
import type { BuildSheetOptions } from '@/exporters/buildSheet/types'
import type { VehicleHistory } from '@/exporters/types'
import { joinLabels } from '@/utils/joinLabels'

interface SheetOptionsProps {
  history: VehicleHistory
  options: BuildSheetOptions
  onChange: (options: BuildSheetOptions) => void
}

const SheetOptions = ({ history, options, onChange }: SheetOptionsProps) => {
  const translate = useTranslate()
  const billEntries = history.serviceEntries.filter((entry) => entry.attachmentUri !== null)
  const photoCount = billEntries.filter(hasBillPhoto).length

  const bindOption = (name: keyof BuildSheetOptions) => ({
    value: options[name],
    onChange: (value: boolean) => onChange({ ...options, [name]: value }),
  })

  return (
    <ListGroup>
      <SwitchRow
        title={translate('transfer.export.vin')}
        subtitle={history.vehicle.vin ? undefined : translate('transfer.export.noVin')}
        {...bindOption('includesVin')}
      />
      <SwitchRow title={translate('transfer.export.prices')} {...bindOption('includesPrices')} />
      <SwitchRow
        title={translate('transfer.export.laps')}
        subtitle={history.laps.length > 0 ? undefined : translate('transfer.export.noLaps')}
        {...bindOption('includesLaps')}
      />
      <SwitchRow
        title={translate('transfer.export.bills')}
        subtitle={joinLabels([
          photoCount > 0
            ? translate('transfer.export.billCount', { count: photoCount })
            : translate('transfer.export.noBills'),
          billEntries.length > photoCount ? translate('transfer.export.pdfBillsExcluded') : null,
        ])}
        {...bindOption('includesBills')}
      />
    </ListGroup>
  )
}

export default SheetOptions
