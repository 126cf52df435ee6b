import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useTranslate } from '@/context/SettingsContext'

const LOCATIONS = [
  { key: 'registration', icon: 'file-document-outline' },
  { key: 'windshield', icon: 'car-windshield-outline' },
  { key: 'door', icon: 'car-door' },
] as const

const VinLocations = () => {
  const translate = useTranslate()
  return (
    <>
      <SectionHeader title={translate('vehicle.vinLocations.title')} />
      <ListGroup>
        {LOCATIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={translate(`vehicle.vinLocations.${key}.name`)}
            subtitle={translate(`vehicle.vinLocations.${key}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  )
}

export default VinLocations
