import AddServiceEntryScreen from '@/screens/service/AddServiceEntryScreen'
import EditServiceEntryScreen from '@/screens/service/EditServiceEntryScreen'
import RemindersScreen from '@/screens/service/RemindersScreen'
import ServiceEntryScreen from '@/screens/service/ServiceEntryScreen'

export type ServiceParamList = {
  ServiceEntry: { entryId: string }
  AddServiceEntry: { vehicleId: string }
  EditServiceEntry: { entryId: string }
  Reminders: { vehicleId: string }
}

export const serviceScreens = {
  ServiceEntry: ServiceEntryScreen,
  AddServiceEntry: AddServiceEntryScreen,
  EditServiceEntry: EditServiceEntryScreen,
  Reminders: RemindersScreen,
}
