import type { Vehicle } from '@/domain/records'

export const useServiceCaption = (_vehicle: Vehicle): string => ''
