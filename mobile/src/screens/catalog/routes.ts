import PartDetailScreen from '@/screens/catalog/PartDetailScreen'

export type CatalogParamList = {
  PartDetail: { partId: string; vehicleId: string }
}

export const catalogScreens = { PartDetail: PartDetailScreen }
