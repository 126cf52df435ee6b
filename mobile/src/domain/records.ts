import * as z from 'zod/mini'

import { cartItemSchema, checkoutStateSchema } from '@/domain/cart'
import { chatMessageSchema } from '@/domain/chat'
import { ATTRIBUTE_KEYS, VEHICLE_SYSTEMS } from '@/domain/systems'

// These schemas describe the shape of a stored record. Input limits are in limits.ts.

export const MAKES = ['Audi', 'BMW', 'Mercedes-Benz', 'Porsche', 'Volkswagen'] as const
export const BODY_STYLES = ['coupe', 'hatchback', 'sedan', 'sports', 'suv', 'wagon'] as const
const PART_STATES = ['planned', 'purchased', 'installed', 'removed'] as const
export const TRACK_CONDITIONS = ['dry', 'damp', 'wet'] as const
export const WHEEL_POSITIONS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const
export const SERVICE_TYPES = ['oil', 'brakes', 'tires', 'inspection', 'repair', 'other'] as const
const BOOKING_STATUSES = ['requested', 'confirmed', 'declined', 'cancelled'] as const

const nullableString = z.nullable(z.string())
const nullableNumber = z.nullable(z.number())
const recordFields = { id: z.string(), updatedAt: z.string() }

const serviceIntervalSchema = z.object({ distanceKm: nullableNumber, months: nullableNumber })

const vehicleSchema = z.object({
  ...recordFields,
  vin: nullableString,
  year: z.number(),
  make: z.enum(MAKES),
  model: z.string(),
  trim: z.string(),
  generation: nullableString,
  bodyStyle: z.enum(BODY_STYLES),
  /** Null for a car that is not in the trim table. */
  fitmentKey: nullableString,
  stockPowerKw: z.number(),
  stockTorqueNm: z.number(),
  paintColor: z.string(),
  /** A relative name in FileStorage. */
  photoUri: nullableString,
  /** The reading typed on the vehicle form; 0 when unknown. */
  odometerKm: z.number(),
  /** Overrides of the default reminder intervals. */
  serviceIntervals: z.partialRecord(z.enum(SERVICE_TYPES), serviceIntervalSchema),
  createdAt: z.string(),
})

const installPeriodFields = {
  installedAt: nullableString,
  installedOdoKm: nullableNumber,
  removedAt: nullableString,
  removedOdoKm: nullableNumber,
}

const installPeriodSchema = z.object(installPeriodFields)

const buildPartSchema = z.object({
  ...recordFields,
  vehicleId: z.string(),
  catalogPartId: nullableString,
  name: z.string(),
  localizedNames: z.nullable(z.object({ en: z.string(), fr: z.string() })),
  system: z.enum(VEHICLE_SYSTEMS),
  state: z.enum(PART_STATES),
  powerDeltaKw: z.number(),
  torqueDeltaNm: z.number(),
  attributeDeltas: z.partialRecord(z.enum(ATTRIBUTE_KEYS), z.number()),
  exclusiveGroup: nullableString,
  requiredGroups: z.array(z.string()),
  /** The unit price. */
  priceCents: nullableNumber,
  /** Multiplies the price, not the deltas. */
  quantity: z.number(),
  orderId: nullableString,
  orderNumber: nullableNumber,
  notes: z.string(),
  // The latest install period. Earlier ones are in previousInstalls, oldest first.
  ...installPeriodFields,
  previousInstalls: z.array(installPeriodSchema),
  createdAt: z.string(),
})

const trackSchema = z.object({
  ...recordFields,
  name: z.string(),
  lengthKm: nullableNumber,
  builtIn: z.boolean(),
})

const lapSchema = z.object({
  ...recordFields,
  vehicleId: z.string(),
  trackId: z.string(),
  date: z.string(),
  timeMs: z.number(),
  conditions: z.enum(TRACK_CONDITIONS),
  airTempC: nullableNumber,
  tire: z.string(),
  /** In the order of WHEEL_POSITIONS. */
  pressuresKpa: z.nullable(z.array(z.number())),
  notes: z.string(),
  importId: nullableString,
  createdAt: z.string(),
})

const serviceEntrySchema = z.object({
  ...recordFields,
  vehicleId: z.string(),
  type: z.enum(SERVICE_TYPES),
  date: z.string(),
  odometerKm: nullableNumber,
  costCents: nullableNumber,
  shop: z.string(),
  notes: z.string(),
  /** A relative name in FileStorage. */
  attachmentUri: nullableString,
  attachmentRemotePath: nullableString,
  importId: nullableString,
  createdAt: z.string(),
})

const bookingSchema = z.object({
  ...recordFields,
  vehicleId: z.string(),
  garageId: z.string(),
  garageName: z.string(),
  garageCity: z.string(),
  garageAddress: z.string(),
  garagePhone: z.string(),
  garageNote: z.string(),
  timeZone: z.string(),
  /** `YYYY-MM-DDTHH:MM` in `timeZone`. */
  localSlotStart: z.string(),
  requestedAt: z.string(),
  slotStart: z.string(),
  serviceType: z.enum(SERVICE_TYPES),
  status: z.enum(BOOKING_STATUSES),
})

export const RECORD_SCHEMAS = {
  vehicle: vehicleSchema,
  buildPart: buildPartSchema,
  track: trackSchema,
  lap: lapSchema,
  serviceEntry: serviceEntrySchema,
  booking: bookingSchema,
  cartItem: cartItemSchema,
  checkoutState: checkoutStateSchema,
  chatMessage: chatMessageSchema,
}

export type RecordType = keyof typeof RECORD_SCHEMAS
export type RecordsByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> }

/** A record as it is passed to the store, which sets `updatedAt`. */
export type Draft<StoredRecord> = Omit<StoredRecord, 'updatedAt'>

export type Vehicle = RecordsByType['vehicle']
export type BuildPart = RecordsByType['buildPart']
export type Track = RecordsByType['track']
export type Lap = RecordsByType['lap']
export type ServiceEntry = RecordsByType['serviceEntry']
export type Booking = RecordsByType['booking']

export type Make = (typeof MAKES)[number]
export type BodyStyle = (typeof BODY_STYLES)[number]
export type PartState = (typeof PART_STATES)[number]
export type TrackConditions = (typeof TRACK_CONDITIONS)[number]
export type ServiceType = (typeof SERVICE_TYPES)[number]
export type BookingStatus = (typeof BOOKING_STATUSES)[number]
export type InstallPeriod = z.infer<typeof installPeriodSchema>
export type ServiceInterval = z.infer<typeof serviceIntervalSchema>
