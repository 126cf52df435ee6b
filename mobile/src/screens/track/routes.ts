export type TrackParamList = {
  AddLap: { vehicleId: string }
}

export const trackScreens = {}
