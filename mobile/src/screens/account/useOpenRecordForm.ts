import { useNavigation } from '@react-navigation/native'

import type { TypedDraft } from '@/store/recordTypes'

export const useOpenRecordForm = (): ((draft: TypedDraft) => void) => {
  const navigation = useNavigation()

  return ({ type, record }) => {
    switch (type) {
      case 'vehicle':
        return navigation.navigate('EditVehicle', { vehicleId: record.id })
      case 'buildPart':
        return navigation.navigate('PartForm', { vehicleId: record.vehicleId, partId: record.id })
      case 'track':
        return navigation.navigate('EditTrack', { trackId: record.id })
      case 'lap':
        return navigation.navigate('EditLap', { lapId: record.id })
      case 'serviceEntry':
        return navigation.navigate('EditServiceEntry', { entryId: record.id })
    }
  }
}
