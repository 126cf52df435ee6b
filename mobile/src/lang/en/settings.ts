export const settings = {
  title: 'Settings',
  preferences: 'Preferences',
  language: 'Language',
  units: 'Units',
  unitSystems: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  quantities: {
    distance: 'Distance',
    power: 'Power',
    torque: 'Torque',
    pressure: 'Tire pressure',
  },
  appearance: 'Appearance',
  appearances: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  about: 'Stock figures and scores are estimates, not dyno results. VIN data from NHTSA vPIC.',
}
