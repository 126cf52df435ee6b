import Card from '@/components/Card'
import SelectField from '@/components/form/SelectField'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { getVehicleName } from '@/domain/vehicle'
import type { ImportChoices, ImportPlan } from '@/importers/importPlan'
import type { Interpretation, ParsedImport } from '@/importers/types'
import LapQuestions from '@/screens/import/LapQuestions'
import ServiceQuestions from '@/screens/import/ServiceQuestions'

export interface QuestionProps {
  plan: ImportPlan
  choices: ImportChoices
  onChange: (changes: ImportChoices) => void
}

interface ImportQuestionsProps extends QuestionProps {
  vehicle: Vehicle
  parsedImport: ParsedImport
}

const listDates = ({ laps, serviceEntries }: Interpretation) =>
  [...laps, ...serviceEntries].map((record) => record.date)

/** Returns each interpretation's date for the first record on which they disagree. */
const listExampleDates = (interpretations: Interpretation[]) => {
  const dateLists = interpretations.map(listDates)
  const index = (dateLists[0] ?? []).findIndex((date, dateIndex) =>
    dateLists.some((dates) => dates[dateIndex] !== date),
  )
  return dateLists.map((dates) => dates[index])
}

const ImportQuestions = ({ vehicle, parsedImport, ...questionProps }: ImportQuestionsProps) => {
  const { plan, choices, onChange } = questionProps
  const translate = useTranslate()
  const formatter = useFormatter()
  const exampleDates = listExampleDates(parsedImport.interpretations)
  const isVehicleKnown = !plan.ambiguousFields.includes('vehicle')

  if (plan.laps.length + plan.serviceEntries.length + plan.questions.length === 0) {
    return null
  }
  return (
    <Card>
      {plan.questions.includes('vehicle') && (
        <SelectField
          label={translate('transfer.import.questions.vehicle', {
            vehicle: getVehicleName(vehicle),
          })}
          options={plan.vehicleNames.map((value) => ({
            value,
            label: value || translate('transfer.import.questions.unnamedVehicle'),
          }))}
          value={choices.vehicleName}
          onChange={(vehicleName) => onChange({ vehicleName })}
        />
      )}
      {plan.questions.includes('dateOrder') && (
        <SelectField
          label={translate('transfer.import.questions.dateOrder')}
          options={parsedImport.interpretations.map(({ dateOrder }, index) => {
            const date = exampleDates[index]
            return {
              value: dateOrder,
              label: translate(`transfer.import.questions.dateOrders.${dateOrder}`),
              description: date
                ? translate('transfer.import.questions.dateExample', {
                    date: formatter.formatDate(date),
                  })
                : undefined,
            }
          })}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {isVehicleKnown && plan.laps.length > 0 && <LapQuestions {...questionProps} />}
      {isVehicleKnown && plan.serviceEntries.length > 0 && <ServiceQuestions {...questionProps} />}
    </Card>
  )
}

export default ImportQuestions
