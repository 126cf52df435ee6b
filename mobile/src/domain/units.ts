export const UNIT_SYSTEMS = ['metric', 'imperial'] as const

export type UnitSystem = (typeof UNIT_SYSTEMS)[number]

/** The first unit of each quantity is the stored one. */
export const QUANTITY_UNITS = {
  distance: ['km', 'mi'],
  power: ['kW', 'hp'],
  torque: ['Nm', 'lbFt'],
  pressure: ['kPa', 'psi', 'bar'],
  temperature: ['celsius', 'fahrenheit'],
} as const

export type Quantity = keyof typeof QUANTITY_UNITS
export type Units = { [Name in Quantity]: (typeof QUANTITY_UNITS)[Name][number] }
export type Unit = Units[Quantity]

export const SYSTEM_UNITS: Record<UnitSystem, Units> = {
  metric: { distance: 'km', power: 'kW', torque: 'Nm', pressure: 'kPa', temperature: 'celsius' },
  imperial: {
    distance: 'mi',
    power: 'hp',
    torque: 'lbFt',
    pressure: 'psi',
    temperature: 'fahrenheit',
  },
}

/** displayed = stored × factor + offset */
const CONVERSIONS: Record<Unit, { factor: number; offset?: number }> = {
  km: { factor: 1 },
  mi: { factor: 1 / 1.609344 },
  kW: { factor: 1 },
  hp: { factor: 1.341 },
  Nm: { factor: 1 },
  lbFt: { factor: 0.7376 },
  kPa: { factor: 1 },
  psi: { factor: 1 / 6.894757 },
  bar: { factor: 0.01 },
  celsius: { factor: 1 },
  fahrenheit: { factor: 1.8, offset: 32 },
}

export const convertFromMetric = (metricValue: number, unit: Unit): number => {
  const { factor, offset = 0 } = CONVERSIONS[unit]
  return metricValue * factor + offset
}

export const convertToMetric = (value: number, unit: Unit): number => {
  const { factor, offset = 0 } = CONVERSIONS[unit]
  return (value - offset) / factor
}
