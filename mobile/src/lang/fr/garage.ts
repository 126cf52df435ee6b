import type { garage as english } from '@/lang/en/garage'

export const garage: typeof english = {
  addCar: 'Ajouter une voiture',
  addFirstCar: 'Ajouter ma première voiture',
  unrestoredTitle: 'Aucune voiture sur ce téléphone',
  unrestoredMessage: 'Les voitures de votre compte apparaîtront après la synchronisation.',
  emptyTitle: 'Votre garage est vide',
  emptyMessage:
    'Ajoutez une voiture par NIV, ou par année, marque et modèle : nous remplissons ses valeurs d’origine.',
  noCarTitle: 'Aucune voiture',
  switchCar: 'Choisir une voiture',
  selectedCar: '%{name}. Choisir une autre voiture',
  noCarMessages: {
    Catalog: 'Ajoutez une voiture pour voir les pièces compatibles.',
    Track: 'Ajoutez une voiture pour noter ses tours.',
    Service: 'Ajoutez une voiture pour suivre son entretien.',
    Assistant: 'Ajoutez une voiture pour obtenir des réponses sur son projet.',
  },
  missingRecordTitle: 'Cet élément a été supprimé',
  missingRecordMessage: 'Il n’est plus dans votre garage.',
  stockFigure: 'Origine %{value}',
  stock: 'D’origine',
  partCount: {
    one: '%{count} pièce',
    other: '%{count} pièces',
  },
  systemScore: '%{system}, note %{score}, %{caption}',
  toInstall: {
    one: '%{count} à installer',
    other: '%{count} à installer',
  },
  addFirstPart: 'Ajouter une pièce',
  askAnything: 'Vos questions',
  exportPdf: 'Exporter en PDF',
  buildSheet: 'Fiche du véhicule',
  editCar: 'Modifier la voiture',
  deleteCar: 'Supprimer la voiture',
  deleteTitle: 'Supprimer la %{name}?',
  deleteMessage:
    'Ses pièces, ses tours, ses entretiens et ses factures seront aussi supprimés. Les rendez-vous à venir seront annulés.',
  deleted: '%{name} supprimée',
}
