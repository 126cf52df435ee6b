import { useNavigation } from '@react-navigation/native'

import Button from '@/components/Button'
import { useTranslate } from '@/context/SettingsContext'
import { useIsOnline } from '@/utils/connectivity'

interface BookServiceButtonProps {
  vehicleId: string
  isSecondary?: boolean
}

const BookServiceButton = ({ vehicleId, isSecondary }: BookServiceButtonProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()

  return (
    <Button
      variant={isSecondary ? 'secondary' : 'primary'}
      label={translate(isOnline ? 'booking.title' : 'booking.needsConnection')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('BookService', { vehicleId })}
    />
  )
}

export default BookServiceButton
