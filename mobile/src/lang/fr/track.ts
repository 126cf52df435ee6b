import type { track as english } from '@/lang/en/track'

export const track: typeof english = {}
