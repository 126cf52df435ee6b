import type { service as english } from '@/lang/en/service'

export const service: typeof english = {
  logService: 'Noter un entretien',
  addEntry: 'Ajouter un entretien',
  editEntry: 'Modifier l’entretien',
  deleteEntry: 'Supprimer l’entretien',
  entrySaved: 'Entretien enregistré',
  entryDeleted: 'Entretien supprimé',
  entryCount: {
    one: '%{count} entretien',
    other: '%{count} entretiens',
  },
  importFromApp: 'Importer d’une autre appli',
  emptyTitle: 'Aucun entretien pour l’instant',
  emptyMessage:
    'Notez votre dernier changement d’huile, et Rennbuch vous dira quand faire le prochain.',
  filterByType: 'Filtrer par type',
  type: 'Type',
  cost: 'Coût',
  shop: 'Atelier',
  latestReading: 'Dernier relevé\u00A0: %{odometer}',
  bill: {
    title: 'Facture',
    limits: 'Photo ou PDF, 10\u00A0Mo max.',
    attach: 'Joindre la facture',
    attached: 'facture jointe',
    replace: 'Remplacer',
    remove: 'Retirer',
    photo: 'Photo de la facture',
    pdf: 'PDF de la facture',
    open: 'Ouvrir ou partager',
    openFailed: 'Ce téléphone n’a pas pu ouvrir la facture.',
    unavailable:
      'La facture n’est pas encore sur ce téléphone. Elle se télécharge quand vous êtes en ligne et connecté à votre compte.',
  },
  odometerCheck: {
    title: 'Vérifiez l’odomètre',
    belowPrevious: '%{reading}, c’est moins que les %{reference} notés le %{date}.',
    aboveNext: '%{reading}, c’est plus que les %{reference} notés plus tard, le %{date}.',
    implausibleIncrease:
      '%{reading}, c’est un grand bond depuis %{reference}. Y a-t-il un chiffre de trop?',
    confirm: 'Enregistrer quand même',
    cancel: 'Corriger',
  },
  reminders: 'Rappels',
  remindersAndOdometer: 'Rappels et odomètre',
  currentOdometer: 'Odomètre aujourd’hui',
  currentOdometerHint: 'Mettez-le à jour de temps en temps pour des rappels justes.',
  intervals: 'Intervalles',
  intervalsHint:
    'Comptés depuis le dernier entretien de chaque type, selon la première limite atteinte. Videz un champ pour le désactiver. Le manuel du propriétaire donne les intervalles de votre voiture.',
  limits: {
    distanceKm: 'Distance',
    months: 'Mois',
  },
  limitOff: 'Aucun',
  restoreDefaults: 'Rétablir les intervalles par défaut',
  intervalUsed: 'Intervalle écoulé',
  lastDone: 'Fait le %{date}',
  lastDoneAt: 'Fait le %{date} à %{odometer}',
  dayCount: {
    one: '%{count}\u00A0jour',
    other: '%{count}\u00A0jours',
  },
  monthCount: {
    one: '%{count}\u00A0mois',
    other: '%{count}\u00A0mois',
  },
  shortTypes: {
    oil: 'Huile',
    brakes: 'Freins',
    tires: 'Pneus',
    inspection: 'Inspection',
    repair: 'Réparation',
    other: 'Entretien',
  },
  reminder: {
    status: {
      ahead: 'Dans %{amount}',
      now: 'À faire',
      overdue: 'Retard de %{amount}',
    },
    badge: {
      ahead: '%{type} dans %{amount}',
      now: '%{type} à faire',
      overdue: '%{type} en retard',
    },
    caption: {
      ahead: '%{type} dans %{amount}',
      now: '%{type} à faire',
      overdue: '%{type} en retard',
    },
  },
}
