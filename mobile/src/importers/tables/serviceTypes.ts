import { SERVICE_TYPES, type ServiceType } from '@/domain/records'
import { normalizeText } from '@/importers/text'

/** Names of the types themselves. They cover the labels that the CSV export writes. */
const TYPE_NAMES: Record<ServiceType, string[]> = {
  oil: ['oil', 'oil change', 'huile', 'vidange', 'vidange d huile', 'changement d huile'],
  brakes: ['brakes', 'freins'],
  tires: ['tires', 'tyres', 'pneus'],
  inspection: ['inspection'],
  repair: ['repair', 'reparation'],
  other: ['other', 'autre'],
}

/** The first match classifies an item. Only an engine oil change may reset the oil reminder. */
const ITEM_RULES: [ServiceType | null, RegExp][] = [
  ['inspection', /\b(inspect\w*|mot|ppi|safety check|controle technique|verification mecanique)\b/],
  [null, /\b(bulbs?|ampoules?|brake lights?|pressure sensors?)\b/],
  ['brakes', /\b(brakes?|pads|rotors?|calipers?|freins?|freinage|plaquettes?|etriers?)\b/],
  ['tires', /\b(t[iy]res?|pneus?|alignment|alignement|balancing|equilibrage|permutation)\b/],
  ['repair', /\b(repair\w*|repar\w*|fix(ed)?|leak\w*|fuites?|broken|recall|rappel)\b/],
  // Other fluids.
  [null, /\b(gear\w*|transmission|dsg|pdk|haldex|diff\w*|boite|coolant|refroidissement)\b/],
  [null, /\b(transfer|transfert|axle|pont|steering|direction|rust\w*|antirouille)\b/],
  ['oil', /\b(oil change|changement d huile)\b/],
  // Work that names the engine oil and does not replace it.
  [null, /\b(additive|additif|add(ed)?|ajout\w*|top(ped)? (up|off)|appoint|level|niveau)\b/],
  [null, /\b(check\w*|analys\w*|cooler|pump|pompe|sensor|gasket|pan|housing|catch can)\b/],
  ['oil', /\b(oil|huile|vidange|lube)\b/],
]

const ITEM_SEPARATOR_PATTERN = /[,;\n+&/]|\.\s|\s(?:-|and|with|et|avec)\s/i

const NON_MAINTENANCE_PATTERN = new RegExp(
  '^(bought|sold|purchase|gas|fuel|refuel\\w*|parking|tolls?|insurance|registration|tax(es)?|' +
    'fines?|tickets?|financing|achat|vente|essence|carburant|stationnement|peages?|' +
    'assurances?|immatriculation|contraventions?|amendes?)$',
)

export const findTypeByName = (text: string): ServiceType | null =>
  SERVICE_TYPES.find((type) => TYPE_NAMES[type].includes(normalizeText(text))) ?? null

/** Returns the first of SERVICE_TYPES among the types of the items that `text` lists. */
export const inferServiceType = (text: string): ServiceType | null => {
  const itemTypes = text
    .split(ITEM_SEPARATOR_PATTERN)
    .map(normalizeText)
    .map((item) => ITEM_RULES.find(([, pattern]) => pattern.test(item))?.[0])
  return SERVICE_TYPES.find((type) => itemTypes.includes(type)) ?? null
}

/** Tells whether a whole label names a cost such as fuel, insurance or the car's purchase. */
export const isNonMaintenanceLabel = (text: string): boolean =>
  NON_MAINTENANCE_PATTERN.test(normalizeText(text))
