import type { AxiosInstance } from 'axios'

import type { Make } from '@/domain/records'
import type { TrimVariant } from '@/domain/trims'
import type { components } from '@/services/generated/api'

type Schemas = components['schemas']

const NOT_MODIFIED = 304

export interface DecodedVin {
  year: number
  make: Make
  model: string
  /** Most likely first. */
  trims: TrimVariant[]
}

export const decodeVin = async (client: AxiosInstance, vin: string): Promise<DecodedVin> =>
  (await client.get<Schemas['DecodedVinResponse']>(`/vin/${vin}`)).data

/** Resolves with null when the table still has `etag`. */
export const fetchChangedTrims = async (
  client: AxiosInstance,
  etag: string,
): Promise<{ etag: string; trims: TrimVariant[] } | null> => {
  const response = await client.get<Schemas['VehicleTrim'][]>('/vehicle-trims', {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  })
  return response.status === NOT_MODIFIED
    ? null
    : { etag: String(response.headers.etag), trims: response.data }
}
