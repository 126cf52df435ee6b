import type { catalog as english } from '@/lang/en/catalog'

export const catalog: typeof english = {
  search: 'Chercher une pièce compatible',
  systemFilter: 'Système',
  sortBy: 'Trier par',
  sortedBy: 'Trier par : %{name}',
  sorts: {
    score_gain: 'Par note',
    power_gain: 'Par puissance',
    price_ascending: 'Prix croissant',
    price_descending: 'Prix décroissant',
  },
  partCount: {
    one: '%{number} pièce',
    other: '%{number} pièces',
  },
  fittingCount: {
    one: '%{number} compatible',
    other: '%{number} compatibles',
  },
  browseCaption: 'Pièces compatibles',
  noFitmentCaption: 'Compatibilité inconnue',
  stock: {
    inStock: 'En stock',
    low: 'Plus que %{quantity}',
    outOfStock: 'En rupture',
  },
  outdated: {
    offline: 'Hors ligne : les prix pourraient avoir changé.',
    failed: 'Mise à jour impossible : les prix pourraient avoir changé.',
    updating: 'Mise à jour en cours : les prix pourraient avoir changé.',
  },
  unsavedParts:
    'D’autres pièces sont compatibles. Elles s’afficheront une fois la connexion rétablie.',
  offlineTitle: 'Vous êtes hors ligne',
  offlineMessage:
    'Connectez-vous une fois à Internet pour charger les pièces de cette voiture. Vous pourrez ensuite les parcourir hors ligne.',
  offlinePartMessage:
    'Cette pièce n’est pas enregistrée sur votre téléphone. Elle s’affichera une fois la connexion rétablie.',
  noMatchTitle: 'Aucune pièce trouvée',
  noMatchMessage:
    'Essayez un autre mot ou moins de filtres. Seules les pièces compatibles s’affichent.',
  clearFilters: 'Voir toutes les pièces',
  noPartsTitle: 'Aucune pièce pour cette voiture',
  noPartsMessage: 'Vous pouvez quand même ajouter vos propres pièces à votre projet.',
  noFitmentTitle: 'Compatibilité inconnue pour cette voiture',
  noFitmentMessage:
    'Comme elle a été saisie à la main, nous ignorons quelles pièces lui conviennent. Vous pouvez ajouter les vôtres à votre projet.',
  openBuildList: 'Ouvrir le projet',
  openCatalog: 'Parcourir le catalogue',
  discontinuedTitle: 'Cette pièce n’est plus vendue',
  discontinuedMessage: 'Le catalogue en propose peut-être une semblable pour votre voiture.',
  preview: 'Aperçu',
  viewDetails: 'Voir les détails',
  partTitle: 'Détails de la pièce',
  fits: 'Compatible avec votre %{name}',
  doesNotFit: 'Non compatible avec votre %{name}',
  buildStates: {
    planned: 'Déjà dans votre plan',
    purchased: 'Déjà achetée, prête à installer',
    installed: 'Déjà installée sur cette voiture',
  },
  replaces: 'Remplace : %{names}',
  requires: 'Améliorations requises : %{names}',
  onYourCar: 'Sur votre voiture',
  noChange: 'Aucun changement',
  prerequisites: 'Améliorations requises',
  upgradeInstalled: 'Amélioration installée',
  upgradeMissing: 'Aucune amélioration installée',
  about: 'À propos de cette pièce',
  sku: 'UGS %{sku}',
  addToPlan: 'Ajouter au plan',
  addToCart: 'Ajouter au panier',
  addedToPlan: 'Ajoutée à votre plan',
  viewPlan: 'Voir',
  outOfStockHint: 'À commander dès son retour en stock.',
  errors: {},
}
