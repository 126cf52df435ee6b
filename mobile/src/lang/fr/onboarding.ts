import type { onboarding as english } from '@/lang/en/onboarding'

export const onboarding: typeof english = {
  tagline: 'Chaque pièce, chaque tour, chaque\u00A0entretien.',
  makes: 'Le carnet de bord de votre Audi, BMW, Mercedes-Benz, Porsche ou Volkswagen.',
  signIn: 'Se connecter pour sauvegarder',
  skip: 'Commencer sans compte',
}
