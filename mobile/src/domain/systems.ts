export const VEHICLE_SYSTEMS = [
  'Engine',
  'Exhaust',
  'Drivetrain',
  'Braking',
  'Suspension',
  'Chassis',
] as const

export type VehicleSystem = (typeof VEHICLE_SYSTEMS)[number]

/** Higher is better for every attribute: `weight` +5 means lighter. */
export const SYSTEM_ATTRIBUTES = {
  Engine: ['airflow', 'boost', 'fuelling'],
  Exhaust: ['flow', 'sound'],
  Drivetrain: ['grip', 'shiftSpeed'],
  Braking: ['bite', 'fadeResistance', 'feel'],
  Suspension: ['roll', 'damping', 'ride'],
  Chassis: ['stiffness', 'cornering', 'weight'],
} as const

export type AttributeKey = (typeof SYSTEM_ATTRIBUTES)[VehicleSystem][number]

export type AttributeDeltas = Partial<Record<AttributeKey, number>>

export const ATTRIBUTE_KEYS: AttributeKey[] = Object.values(SYSTEM_ATTRIBUTES).flat()

/** The groups that have a label. A car holds one installed part of each group at a time. */
export const SYSTEM_PART_GROUPS = {
  Engine: [
    'ecu_tune',
    'intake',
    'intercooler',
    'turbo',
    'supercharger',
    'turbo_inlet',
    'charge_pipe',
    'fuel_pump',
    'injectors',
    'spark_plugs',
    'ignition_coils',
    'oil_cooler',
    'radiator',
  ],
  Exhaust: ['downpipe', 'headers', 'cat_back'],
  Drivetrain: [
    'transmission_tune',
    'clutch',
    'flywheel',
    'differential',
    'short_shifter',
    'drivetrain_mounts',
    'tires',
  ],
  Braking: [
    'front_pads',
    'rear_pads',
    'front_rotors',
    'rear_rotors',
    'front_calipers',
    'brake_lines',
    'brake_fluid',
    'brake_ducts',
  ],
  Suspension: [
    'springs',
    'dampers',
    'front_sway_bar',
    'rear_sway_bar',
    'camber_plates',
    'control_arms',
    'bushings',
  ],
  Chassis: [
    'wheels',
    'strut_brace',
    'chassis_brace',
    'roll_bar',
    'seats',
    'splitter',
    'wing',
    'battery',
  ],
} as const

export type PartGroup = (typeof SYSTEM_PART_GROUPS)[VehicleSystem][number]

const PART_GROUPS = new Set<string>(Object.values(SYSTEM_PART_GROUPS).flat())

export const isKnownPartGroup = (group: string): group is PartGroup => PART_GROUPS.has(group)

/** Returns the non-zero deltas in display order. */
export const listAttributeDeltas = (
  attributeDeltas: AttributeDeltas,
): { attribute: AttributeKey; delta: number }[] =>
  ATTRIBUTE_KEYS.map((attribute) => ({ attribute, delta: attributeDeltas[attribute] ?? 0 })).filter(
    ({ delta }) => delta !== 0,
  )
