import type { Vehicle } from '@/domain/records'

export const useTrackCaption = (_vehicle: Vehicle): string => ''
