import type { assistant as english } from '@/lang/en/assistant'

export const assistant: typeof english = {
  disclaimer: 'Ne remplace pas un mécanicien.',
  answerNote: 'Réponse automatisée, pas un avis professionnel',
  welcomeTitle: 'Une question sur votre %{vehicle}?',
  welcomeMessage:
    'Décrivez un symptôme, un objectif ou un budget. Je ne propose que des pièces compatibles.',
  inputLabel: 'Votre question',
  placeholder: 'Votre question',
  send: 'Envoyer',
  answering: 'J’examine votre voiture…',
  remaining: { one: '%{count} restant', other: '%{count} restants' },
  tooLong: 'Raccourcissez votre question\u00A0: %{length} caractères sur %{maximum}.',
  offline: 'Vous êtes hors ligne. L’assistant a besoin d’une connexion.',
  limitReached: 'Vous avez utilisé vos messages du jour. Vous pourrez reprendre à %{time}.',
  addToPlan: { one: 'Ajouter au plan', other: 'Ajouter les %{count} au plan' },
  addedToPlan: { one: 'Ajoutée à votre plan', other: '%{count} pièces ajoutées à votre plan' },
  clear: 'Effacer la conversation',
  cleared: 'Conversation effacée',
  suggestions: {
    firstMod: 'Quelle modif faire en premier?',
    nextStep: 'Quelle est la prochaine étape?',
    brakesAfterTune: 'Comment améliorer mes freins?',
    serviceDue: 'Ai-je un entretien en retard?',
    fasterLaps: 'Comment améliorer mes temps au tour?',
    trackPressures: 'Pression des pneus en piste',
    firstTrackDay: 'Comment préparer ma première journée de piste?',
    weakestSystem: 'Quel est mon système le plus faible?',
    trackBudget: 'Prépare mon auto pour la piste avec 3\u00A0000\u00A0$',
    weakPoints: 'Quels sont les points faibles de ma voiture?',
    handling: 'Comment améliorer la tenue de route?',
  },
  errors: {
    assistant_limit_reached: 'Vous avez utilisé vos messages du jour.',
  },
}
