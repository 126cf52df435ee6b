import type { Vehicle } from '@/domain/records'

export const useCatalogCaption = (_vehicle: Vehicle): string => ''
