import type { booking as english } from '@/lang/en/booking'

export const booking: typeof english = {
  title: 'Prendre rendez-vous',
  needsConnection: 'Connexion requise pour réserver',
  offlineMessage: 'Les garages s’afficheront dès que vous serez de nouveau en ligne.',
  signInHint: 'Vous vous connecterez après avoir choisi une heure.',
  service: 'Entretien',
  serviceFor: 'Pour votre %{vehicle}',
  dueService: '%{name} · à faire',
  partnerGarages: 'Garages partenaires',
  emptyTitle: 'Aucun garage partenaire',
  emptyMessage:
    'Vous pouvez quand même inscrire les travaux de tout atelier dans l’onglet Entretien.',
  checkAgain: 'Vérifier de nouveau',
  firstSlot: 'Dès %{slot}',
  noSlots: 'Complet',
  noSlotsHint:
    'Aucune plage n’est libre dans les prochaines semaines. Vous pouvez appeler au %{phone}.',
  slotHint:
    'Touchez une plage (heure locale, %{city}) pour envoyer votre demande. Le garage verra votre courriel, votre voiture et ses pièces installées.',
  laterDates: 'Voir les dates suivantes',
  detailTitle: 'Rendez-vous',
  localTime: 'Heure locale, %{city}',
  garageNote: 'Message du garage',
  call: 'Appeler le garage',
  callFailed: 'Cet appareil ne peut pas faire d’appels.',
  bookAgain: 'Choisir un autre moment',
  phases: {
    requested: {
      label: 'Demandé',
      message:
        'Demande envoyée. La plage vous est réservée, et %{garage} vous répondra ici et par courriel.',
    },
    confirmed: { label: 'Confirmé', message: '%{garage} vous attend.' },
    declined: {
      label: 'Refusé',
      message: '%{garage} ne peut pas recevoir votre voiture à ce moment.',
    },
    cancelled: { label: 'Annulé', message: 'Vous avez annulé, et %{garage} en a été avisé.' },
    unanswered: { label: 'Sans réponse', message: '%{garage} n’a pas répondu à temps.' },
  },
  cancel: {
    action: 'Annuler le rendez-vous',
    needsConnection: 'Connexion requise pour annuler',
    needsSignIn: 'Se connecter pour annuler',
    title: 'Annuler ce rendez-vous?',
    message: '%{slot}\n%{garage} en sera avisé, et cette plage sera offerte à d’autres.',
    confirm: 'Oui, l’annuler',
    keep: 'Le garder',
  },
  errors: {
    slot_unavailable: 'Cette plage n’est plus libre. Choisissez-en une autre.',
    booking_limit_reached:
      'Vous avez trop de rendez-vous à venir. Annulez-en un pour en prendre un autre.',
    daily_booking_limit_reached:
      'Vous avez envoyé beaucoup de demandes aujourd’hui. Réessayez demain.',
    booking_closed: 'Ce rendez-vous ne peut plus être annulé.',
    vehicle_not_synced:
      'Cette voiture n’est pas encore dans votre compte. Vérifiez la synchronisation dans les réglages.',
  },
}
