export type CatalogParamList = {
  PartDetail: { partId: string; vehicleId: string }
}

export const catalogScreens = {}
