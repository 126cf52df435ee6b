import type { vehicle as english } from '@/lang/en/vehicle'

export const vehicle: typeof english = {
  vinTab: 'NIV',
  manualTab: 'Année et modèle',
  vin: 'Numéro d’identification (NIV)',
  paste: 'Coller',
  vinHint:
    'Il figure sur votre certificat d’immatriculation et au bas du pare-brise, côté conducteur.',
  vinProblems: {
    length: 'Un NIV compte 17 caractères.',
    alphabet: 'Un NIV ne contient que des lettres et des chiffres, sans I, O ni Q.',
    checkDigit:
      'Le chiffre de contrôle ne correspond pas. Vérifiez la saisie. Pour une voiture importée, choisissez l’année, la marque et le modèle.',
  },
  vinOffline:
    'La lecture du NIV exige une connexion. L’année, la marque et le modèle fonctionnent hors ligne.',
  vinWithoutTrim: 'Il s’agit d’une %{name}, mais nous n’avons pas ses valeurs d’origine.',
  duplicateVin: 'Une voiture portant ce NIV est déjà dans votre garage.',
  useManualTab: 'Choisir l’année et le modèle',
  year: 'Année',
  make: 'Marque',
  model: 'Modèle',
  trim: 'Version',
  baseTrim: 'De base',
  confirmTrim: 'Confirmez la version',
  body: 'Carrosserie',
  driveType: 'Rouage',
  transmission: 'Boîte de vitesses',
  generation: 'Génération',
  bodyStyles: {
    coupe: 'Coupé',
    hatchback: 'À hayon',
    sedan: 'Berline',
    sports: 'Sportive',
    suv: 'VUS',
    wagon: 'Familiale',
  },
  driveTypes: {
    FWD: 'Traction',
    RWD: 'Propulsion',
    AWD: 'Intégrale',
  },
  transmissions: {
    manual: 'Manuelle',
    automatic: 'Automatique',
    dual_clutch: 'Double embrayage',
  },
  notListed: 'Ma voiture n’est pas dans la liste',
  chooseFromList: 'Choisir dans la liste',
  noFitmentNotice:
    'Le catalogue ne peut pas indiquer les pièces compatibles avec une voiture saisie à la main.',
  stockPower: 'Puissance d’origine',
  stockTorque: 'Couple d’origine',
  appearance: 'Couleur ou photo',
  photo: 'Photo de votre voiture',
  removePhoto: 'Retirer la photo',
  paintColors: {
    white: 'Blanc',
    silver: 'Argent',
    black: 'Noir',
    red: 'Rouge',
    blue: 'Bleu',
    green: 'Vert',
    yellow: 'Jaune',
  },
  saveToGarage: 'Ajouter au garage',
  needsVin: 'Entrez un NIV valide pour enregistrer.',
  needsTrim: 'Choisissez votre voiture pour enregistrer.',
  needsVariant: 'Répondez aux choix ci-dessus pour trouver les bonnes pièces.',
  errors: {
    invalid_vin: 'Ce NIV n’est pas valide.',
    unsupported_make:
      'Seules les marques Audi, VW, BMW, Porsche et Mercedes-Benz sont prises en charge.',
    vin_not_decoded: 'Nous n’avons pas pu identifier cette voiture par son NIV.',
  },
}
