import { getRandomBytes, randomUUID } from 'expo-crypto'
import { customRandom, urlAlphabet } from 'nanoid'

const RECORD_ID_LENGTH = 21

// Hermes has no crypto.getRandomValues, which nanoid's default generator needs.
const generateNanoid = customRandom(urlAlphabet, RECORD_ID_LENGTH, getRandomBytes)

export const createRecordId = (): string => generateNanoid()

export const createVehicleId = (): string => randomUUID()
