import type { BuildPart } from '@/domain/records'
import { convertToMetric } from '@/domain/units'
import type { TypedDraft } from '@/store/recordTypes'
import { createBuildPart, createVehicle } from '@test/recordFactories'

export const GOLF_R = createVehicle({
  fitmentKey: 'volkswagen_golf-r_mk7-5_2-0t-ea888-gen3_hatchback_awd_dual-clutch',
  stockPowerKw: convertToMetric(288, 'hp'),
  stockTorqueNm: convertToMetric(280, 'lbFt'),
  odometerKm: 57_000,
})

export const CARRERA_S = createVehicle({
  id: '0b0f3a52-6d0e-4c57-9a55-3f1f6f1c2a02',
  createdAt: '2026-02-01T00:00:00.000Z',
  year: 2017,
  make: 'Porsche',
  model: '911',
  trim: 'Carrera S',
  generation: '991.2',
  bodyStyle: 'sports',
  fitmentKey: 'porsche_911_991-2_9a2-3-0t_coupe_rwd_dual-clutch',
  stockPowerKw: convertToMetric(420, 'hp'),
  stockTorqueNm: convertToMetric(368, 'lbFt'),
  paintColor: '#E8B820',
})

const createNamedPart = (en: string, fr: string, fields: Partial<BuildPart>): BuildPart =>
  createBuildPart({ name: en, localizedNames: { en, fr }, state: 'installed', ...fields })

export const GOLF_R_PARTS = [
  createNamedPart('Stage 2 ECU tune', 'Reprogrammation stage 2', {
    exclusiveGroup: 'ecu_tune',
    powerDeltaKw: 46.2,
    torqueDeltaNm: 105,
    attributeDeltas: { boost: 22, fuelling: 14 },
    priceCents: 104_900,
    installedAt: '2026-05-14',
    installedOdoKm: 50_212,
  }),
  createNamedPart('Stage 1 ECU tune', 'Reprogrammation stage 1', {
    state: 'removed',
    exclusiveGroup: 'ecu_tune',
    powerDeltaKw: 33,
    torqueDeltaNm: 80,
    attributeDeltas: { boost: 14, fuelling: 8 },
    priceCents: 79_900,
    installedAt: '2025-06-02',
    installedOdoKm: 41_300,
    removedAt: '2026-05-14',
    removedOdoKm: 50_212,
  }),
  createNamedPart('Front-mount intercooler', 'Refroidisseur intermédiaire frontal', {
    exclusiveGroup: 'intercooler',
    powerDeltaKw: 6.7,
    attributeDeltas: { airflow: 12, boost: 6 },
    priceCents: 114_900,
    installedAt: '2026-05-09',
    installedOdoKm: 49_970,
  }),
  createNamedPart('Carbon intake', 'Admission en carbone', {
    exclusiveGroup: 'intake',
    powerDeltaKw: 5.2,
    attributeDeltas: { airflow: 12 },
    priceCents: 62_900,
    installedAt: '2026-04-02',
    installedOdoKm: 48_924,
  }),
  createNamedPart('Catted downpipe', 'Tuyau de descente catalysé', {
    system: 'Exhaust',
    exclusiveGroup: 'downpipe',
    powerDeltaKw: 9,
    torqueDeltaNm: 33,
    attributeDeltas: { flow: 20, sound: 12 },
    priceCents: 129_000,
    installedAt: '2026-05-14',
    installedOdoKm: 50_212,
  }),
  createNamedPart('DSG tune', 'Reprogrammation DSG', {
    system: 'Drivetrain',
    exclusiveGroup: 'transmission_tune',
    attributeDeltas: { shiftSpeed: 16 },
    priceCents: 79_900,
    installedAt: '2026-05-14',
  }),
  createNamedPart('Coilovers', 'Combinés filetés', {
    system: 'Suspension',
    exclusiveGroup: 'springs',
    attributeDeltas: { roll: 24, damping: 22, ride: -8, cornering: 14 },
    priceCents: 278_000,
    installedAt: '2026-06-24',
    installedOdoKm: 52_100,
  }),
  createNamedPart('Track pads', 'Plaquettes de piste', {
    system: 'Braking',
    state: 'purchased',
    exclusiveGroup: 'front_pads',
    requiredGroups: ['brake_fluid'],
    attributeDeltas: { bite: 12, fadeResistance: 18 },
    priceCents: 38_900,
  }),
  createNamedPart('Cat-back exhaust', 'Échappement cat-back', {
    system: 'Exhaust',
    state: 'planned',
    exclusiveGroup: 'cat_back',
    powerDeltaKw: 6,
    attributeDeltas: { flow: 10, sound: 18 },
    priceCents: 189_900,
  }),
]

/** A modified Golf R and a stock 911. Both have fitment keys of the trim table. */
export const SAMPLE_GARAGE: TypedDraft[] = [
  { type: 'vehicle', record: GOLF_R },
  { type: 'vehicle', record: CARRERA_S },
  ...GOLF_R_PARTS.map((record) => ({ type: 'buildPart' as const, record })),
]
