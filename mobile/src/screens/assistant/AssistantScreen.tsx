import { useState } from 'react'

import VehicleTab from '@/components/VehicleTab'
import Conversation from '@/screens/assistant/Conversation'

const AssistantScreen = () => {
  // Held here, so that switching vehicles keeps the text typed for each.
  const [draftsByVehicleId, setDraftsByVehicleId] = useState<Record<string, string>>({})

  return (
    <VehicleTab tabName="Assistant">
      {(vehicle) => (
        <Conversation
          vehicle={vehicle}
          draft={draftsByVehicleId[vehicle.id] ?? ''}
          onDraftChange={(draft) =>
            setDraftsByVehicleId((drafts) => ({ ...drafts, [vehicle.id]: draft }))
          }
        />
      )}
    </VehicleTab>
  )
}

export default AssistantScreen
