import { useMemo } from 'react'
import { Controller } from 'react-hook-form'

import Button from '@/components/Button'
import FieldRow from '@/components/form/FieldRow'
import FormDateField from '@/components/form/FormDateField'
import FormNumberField from '@/components/form/FormNumberField'
import FormOptionField from '@/components/form/FormOptionField'
import FormTextField from '@/components/form/FormTextField'
import SuggestedTextField from '@/components/form/SuggestedTextField'
import Screen from '@/components/Screen'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import { createMoneyCodec, createOdometerCodec } from '@/domain/numberCodec'
import { SERVICE_TYPES, type ServiceEntry, type Vehicle } from '@/domain/records'
import { listShops } from '@/domain/serviceHistory'
import BillField from '@/screens/service/BillField'
import { SERVICE_TYPE_ICONS } from '@/screens/service/serviceTypeIcons'
import { useCurrentOdometerKm } from '@/screens/service/useCurrentOdometerKm'
import { useServiceEntryForm } from '@/screens/service/useServiceEntryForm'
import { useRecords } from '@/store/recordHooks'

interface ServiceEntryFormProps {
  vehicle: Vehicle
  /** The entry to edit; undefined for a new one. */
  entry?: ServiceEntry
}

const ServiceEntryForm = ({ vehicle, entry }: ServiceEntryFormProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { control, saveEntry, isSaving } = useServiceEntryForm(vehicle, entry)
  const currentOdometerKm = useCurrentOdometerKm(vehicle)
  const allEntries = useRecords('serviceEntry')
  const shops = useMemo(() => listShops(allEntries), [allEntries])

  return (
    <Screen
      title={translate(entry ? 'service.editEntry' : 'service.addEntry')}
      footer={<Button label={translate('common.save')} isLoading={isSaving} onPress={saveEntry} />}
    >
      <FormOptionField
        control={control}
        name="type"
        variant="chips"
        label={translate('service.type')}
        options={SERVICE_TYPES.map((value) => ({
          value,
          label: translate(`common.serviceTypes.${value}`),
          icon: SERVICE_TYPE_ICONS[value],
        }))}
      />
      <FormDateField control={control} name="date" label={translate('common.date')} />
      <FieldRow>
        <FormNumberField
          control={control}
          name="odometerKm"
          label={translate('common.odometer')}
          placeholder={translate('common.optional')}
          hint={
            currentOdometerKm > 0
              ? translate('service.latestReading', {
                  odometer: formatter.formatQuantity('distance', currentOdometerKm),
                })
              : undefined
          }
          codec={createOdometerCodec(formatter)}
          range={RANGES.odometerKm}
        />
        <FormNumberField
          control={control}
          name="costCents"
          label={translate('service.cost')}
          placeholder={translate('common.optional')}
          codec={createMoneyCodec(formatter)}
          range={RANGES.moneyCents}
        />
      </FieldRow>
      <SuggestedTextField
        control={control}
        name="shop"
        label={translate('service.shop')}
        maxLength={MAX_LENGTHS.shop}
        suggestions={shops}
      />
      <Controller
        control={control}
        name="attachmentUri"
        render={({ field }) => <BillField fileName={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label={translate('common.notes')}
        maxLength={MAX_LENGTHS.notes}
        multiline
      />
    </Screen>
  )
}

export default ServiceEntryForm
