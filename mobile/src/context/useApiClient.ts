import type { AxiosInstance } from 'axios'

import { useGarageClient } from '@/context/GarageContext'

/** Returns the axios instance that service functions take: tokens, timeout and retry included. */
export const useApiClient = (): AxiosInstance => useGarageClient().apiClient
