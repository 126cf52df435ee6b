import { useId } from 'react'

/** Returns an id that is unique in the app and valid inside `url(#…)`. */
export const useSvgId = (): string => useId().replace(/\W/g, '')
