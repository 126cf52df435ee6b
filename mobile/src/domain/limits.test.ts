import { MAX_LENGTHS, RANGES } from '@/domain/limits'

import openApi from '../../../backend/openapi.json'

interface PropertySchema {
  anyOf?: PropertySchema[]
  items?: PropertySchema
}

const schemas = openApi.components.schemas as unknown as Record<
  string,
  { properties: Record<string, PropertySchema> }
>

/** Unwraps a nullable property and an array. */
const getValueSchema = (path: string) => {
  const [schemaName = '', propertyName = ''] = path.split('.')
  const property = schemas[schemaName]?.properties[propertyName]
  const valueSchema = property?.anyOf?.[0] ?? property
  return valueSchema?.items ?? valueSchema
}

test.each([
  ['VehicleData.year', RANGES.year],
  ['VehicleData.stockPowerKw', RANGES.stockPowerKw],
  ['VehicleData.stockTorqueNm', RANGES.stockTorqueNm],
  ['VehicleData.odometerKm', RANGES.odometerKm],
  ['BuildPartData.powerDeltaKw', RANGES.powerDeltaKw],
  ['BuildPartData.torqueDeltaNm', RANGES.torqueDeltaNm],
  ['BuildPartData.priceCents', RANGES.moneyCents],
  ['BuildPartData.quantity', RANGES.partQuantity],
  ['TrackData.lengthKm', RANGES.trackLengthKm],
  ['LapData.timeMs', RANGES.lapTimeMs],
  ['LapData.airTempC', RANGES.airTempC],
  ['LapData.pressuresKpa', RANGES.pressureKpa],
  ['ServiceEntryData.costCents', RANGES.moneyCents],
])('the form and the server accept the same range for %s', (path, range) => {
  expect(getValueSchema(path)).toMatchObject(range)
})

test.each([
  ['VehicleData.model', MAX_LENGTHS.model],
  ['VehicleData.trim', MAX_LENGTHS.trim],
  ['BuildPartData.name', MAX_LENGTHS.partName],
  ['BuildPartData.notes', MAX_LENGTHS.notes],
  ['TrackData.name', MAX_LENGTHS.trackName],
  ['LapData.tire', MAX_LENGTHS.tire],
  ['ServiceEntryData.shop', MAX_LENGTHS.shop],
])('the form and the server accept the same length for %s', (path, maxLength) => {
  expect(getValueSchema(path)).toMatchObject({ maxLength })
})
