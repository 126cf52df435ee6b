import ChipGroup from '@/components/ChipGroup'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import { useTranslate } from '@/context/SettingsContext'
import { SERVICE_TYPES, type ServiceType } from '@/domain/records'

interface ServiceTypePickerProps {
  vehicleTitle: string
  dueTypes: readonly ServiceType[]
  value: ServiceType
  onChange: (type: ServiceType) => void
}

const ServiceTypePicker = ({ vehicleTitle, dueTypes, value, onChange }: ServiceTypePickerProps) => {
  const translate = useTranslate()
  const options = SERVICE_TYPES.map((type) => {
    const name = translate(`common.serviceTypes.${type}`)
    return {
      value: type,
      label: dueTypes.includes(type) ? translate('booking.dueService', { name }) : name,
    }
  })

  return (
    <Stack gap="xs">
      <SectionHeader title={translate('booking.serviceFor', { vehicle: vehicleTitle })} />
      <ChipGroup
        label={translate('booking.service')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Stack>
  )
}

export default ServiceTypePicker
