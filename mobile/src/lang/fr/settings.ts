import type { settings as english } from '@/lang/en/settings'

export const settings: typeof english = {
  title: 'Réglages',
  preferences: 'Préférences',
  language: 'Langue',
  units: 'Unités',
  unitSystems: {
    metric: 'Métrique',
    imperial: 'Impérial',
  },
  quantities: {
    distance: 'Distance',
    power: 'Puissance',
    torque: 'Couple',
    pressure: 'Pression',
  },
  appearance: 'Apparence',
  appearances: {
    system: 'Auto',
    light: 'Clair',
    dark: 'Sombre',
  },
  about:
    'Les valeurs d’origine et les notes sont des estimations, pas des mesures au dynamomètre. Données de NIV : NHTSA vPIC.',
}
