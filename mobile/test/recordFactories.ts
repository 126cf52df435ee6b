import { randomUUID } from 'node:crypto'

import { createPartDraft } from '@/domain/build'
import type { BuildPart, Lap, ServiceEntry, Vehicle } from '@/domain/records'

const TIMESTAMP = '2026-01-01T00:00:00.000Z'

export const VEHICLE_ID = '0b0f3a52-6d0e-4c57-9a55-3f1f6f1c2a01'

export const createVehicle = (overrides: Partial<Vehicle> = {}): Vehicle => ({
  id: VEHICLE_ID,
  updatedAt: TIMESTAMP,
  createdAt: TIMESTAMP,
  vin: null,
  year: 2019,
  make: 'Volkswagen',
  model: 'Golf R',
  trim: 'Base',
  generation: 'Mk7.5',
  bodyStyle: 'hatchback',
  fitmentKey: 'volkswagen-golf-r-test',
  stockPowerKw: 200,
  stockTorqueNm: 380,
  paintColor: '#2F6FD0',
  photoUri: null,
  odometerKm: 0,
  serviceIntervals: {},
  ...overrides,
})

export const createBuildPart = (overrides: Partial<BuildPart> = {}): BuildPart => ({
  ...createPartDraft({ id: randomUUID(), vehicleId: VEHICLE_ID, name: 'Intake', system: 'Engine' }),
  updatedAt: TIMESTAMP,
  createdAt: TIMESTAMP,
  ...overrides,
})

export const createLap = (overrides: Partial<Lap> = {}): Lap => ({
  id: randomUUID(),
  updatedAt: TIMESTAMP,
  createdAt: TIMESTAMP,
  vehicleId: VEHICLE_ID,
  trackId: 'track',
  date: '2026-06-01',
  timeMs: 105_200,
  conditions: 'dry',
  airTempC: null,
  tire: '',
  pressuresKpa: null,
  notes: '',
  importId: null,
  ...overrides,
})

export const createServiceEntry = (overrides: Partial<ServiceEntry> = {}): ServiceEntry => ({
  id: randomUUID(),
  updatedAt: TIMESTAMP,
  createdAt: TIMESTAMP,
  vehicleId: VEHICLE_ID,
  type: 'oil',
  date: '2026-06-01',
  odometerKm: null,
  costCents: null,
  shop: '',
  notes: '',
  attachmentUri: null,
  attachmentRemotePath: null,
  importId: null,
  ...overrides,
})
