import { createRequiredContext } from '@/context/createRequiredContext'
import type { Platform } from '@/platform/types'

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext')
