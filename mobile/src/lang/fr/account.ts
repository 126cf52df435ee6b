import type { account as english } from '@/lang/en/account'

export const account: typeof english = {
  signIn: 'Se connecter',
  createAccount: 'Créer un compte',
  email: 'Courriel',
  password: 'Mot de passe',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  invalidEmail: 'Entrez une adresse courriel, par exemple nom@example.com.',
  passwordLength: 'Utilisez au moins %{count} caractères.',
  sessionExpired: 'Votre session a pris fin. Votre garage est toujours sur ce téléphone.',
  offlineNotice: 'Vous êtes hors ligne. Rétablissez la connexion pour continuer.',
  intro: {
    title: 'Votre garage, partout',
    backup: 'Sauvegardé et restauré sur tout téléphone',
    web: 'Synchronisé avec votre garage sur le Web',
    shop: 'Commandez des pièces, réservez un entretien',
  },
  upload: {
    title: 'Ajouter ce garage à votre compte?',
    message:
      'Les voitures, pièces, tours et entretiens de ce téléphone seront sauvegardés dans le compte %{email}.',
    confirm: 'Sauvegarder et continuer',
    decline: 'Ne pas sauvegarder',
  },
  replaceGarage: {
    title: 'Continuer sans ce garage?',
    message:
      'Les voitures, pièces, tours et entretiens de ce téléphone seront effacés définitivement. Vous ne verrez que ce qui est sauvegardé dans le compte %{email}.',
    confirm: 'Effacer et continuer',
  },
  staySignedOut: 'Ne pas me connecter',
  switchAccount: {
    title: 'Passer à un autre garage?',
    message:
      'Ce téléphone affiche le garage de %{previousEmail}. Il sera masqué et conservé jusqu’à la prochaine connexion de ce compte. Rien n’en sera transmis à %{email}.',
    confirm: 'Changer de compte',
  },
  restore: {
    title: 'Restauration de votre garage',
    message: 'Vos voitures, pièces, tours et entretiens sont en route.',
    failed: 'La synchronisation de votre garage avec ce téléphone n’est pas terminée.',
    connecting: 'Connexion…',
    progress: '%{received} éléments sur %{total}',
    continue: 'Continuer en arrière-plan',
  },
  reset: {
    link: 'Mot de passe oublié?',
    title: 'Mot de passe oublié',
    message:
      'Entrez le courriel de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    send: 'Envoyer le lien',
    sentTitle: 'Consultez vos courriels',
    sentMessage:
      'Si %{email} correspond à un compte, un lien pour choisir un nouveau mot de passe est en route.',
    back: 'Retour à la connexion',
  },
  section: {
    title: 'Compte',
    signedIn: 'Session ouverte',
    signInHint: 'Sauvegardez votre garage et retrouvez-le sur tout téléphone',
    orders: 'Commandes',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter?',
    message:
      'Votre garage reste sur ce téléphone. Les modifications seront synchronisées à votre prochaine connexion.',
    pendingMessage: {
      one: '1 modification n’est pas encore sauvegardée. Elle reste sur ce téléphone avec votre garage et sera synchronisée à votre prochaine connexion.',
      other:
        '%{count} modifications ne sont pas encore sauvegardées. Elles restent sur ce téléphone avec votre garage et seront synchronisées à votre prochaine connexion.',
    },
    failed: 'La déconnexion a échoué. Réessayez.',
  },
  deleteData: {
    action: 'Supprimer les données du compte',
    offline: 'Connexion requise',
    title: 'Supprimer les données de votre compte?',
    message:
      'Vos voitures, pièces, tours, entretiens, photos et factures seront effacés de votre compte, de ce téléphone et de vos autres appareils. Les commandes payées sont conservées sans votre nom. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Les données de votre compte ont été supprimées.',
  },
  sync: {
    title: 'Synchronisation',
    syncNow: 'Synchroniser',
    lastSync: 'Dernière synchro',
    never: 'Jamais',
    waiting: 'En attente',
    account: 'Compte',
    phases: {
      needsAttention: 'À vérifier',
      signedOut: 'Non sauvegardé',
      offline: 'Hors ligne',
      syncing: 'Synchronisation…',
      failed: 'Échec de la synchronisation',
      pending: 'En attente',
      synced: 'À jour',
    },
    details: {
      needsAttention: {
        one: '1 élément attend votre décision. Il reste sur ce téléphone d’ici là.',
        other: '%{count} éléments attendent votre décision. Ils restent sur ce téléphone d’ici là.',
      },
      signedOut: 'Les modifications restent sur ce téléphone. Connectez-vous pour les sauvegarder.',
      offline: 'Votre garage fonctionne sans connexion. Il sera synchronisé au retour du réseau.',
      syncing: 'Envoi de vos modifications et recherche de nouveautés.',
      failed: '%{cause} Vos modifications restent sur ce téléphone et nous continuons d’essayer.',
      pending: 'Vos modifications seront envoyées dans un instant.',
      synced: 'Votre garage est sauvegardé.',
    },
    offline: 'Hors ligne. Votre garage reste accessible.',
    offlinePending: {
      one: 'Hors ligne. 1 modification sera synchronisée au retour du réseau.',
      other: 'Hors ligne. %{count} modifications seront synchronisées au retour du réseau.',
    },
  },
  attention: {
    banner: { one: '1 élément est à vérifier.', other: '%{count} éléments sont à vérifier.' },
    review: 'Voir',
    saveAsCopy: 'Enregistrer une copie',
    chooseVehicle: 'Pour quelle voiture?',
    needsVehicle:
      'Pour conserver cet élément, ajoutez d’abord une voiture ou enregistrez une copie de la sienne.',
    saved: 'Copie enregistrée.',
    download: 'Restaurer la sauvegarde',
    discard: 'Abandonner',
    discardTitle: 'Abandonner cet élément?',
    discardMessage:
      'La version de ce téléphone sera perdue. Si votre compte en contient une autre, celle-ci est conservée.',
    removeFile: 'Retirer le fichier',
    removeFileTitle: 'Retirer le fichier?',
    removeFileMessage: 'La photo ou la facture est retirée. Le reste de cet élément est conservé.',
    causes: {
      record_deleted: 'Cet élément a été supprimé sur un autre appareil avant votre modification.',
      vehicle_deleted: 'Sa voiture a été supprimée sur un autre appareil.',
      account_data_deleted:
        'Les données de votre compte ont été supprimées avant la sauvegarde de cette modification.',
      invalid_data: 'Une de ses valeurs a été refusée.',
      attachment_rejected:
        'Son fichier a été refusé. Il faut une photo ou un PDF de moins de 10\u00A0Mo.',
      attachment_missing:
        'Sa photo ou sa facture n’est plus sur ce téléphone et n’a donc pas été sauvegardée.',
      attachment_quota_exceeded:
        'Votre compte n’a plus d’espace pour son fichier. Supprimez des photos ou des factures, puis réessayez.',
      unreadable: 'Cet élément est endommagé et illisible sur ce téléphone. Le reste est intact.',
    },
    invalidField: 'Cette valeur a été refusée\u00A0: %{field}.',
    fields: {
      vin: 'NIV',
      year: 'année',
      model: 'modèle',
      trim: 'version',
      name: 'nom',
      stockPowerKw: 'puissance d’origine',
      stockTorqueNm: 'couple d’origine',
      powerDeltaKw: 'puissance',
      torqueDeltaNm: 'couple',
      priceCents: 'prix',
      costCents: 'coût',
      odometerKm: 'odomètre',
      date: 'date',
      timeMs: 'temps au tour',
      lengthKm: 'longueur',
      airTempC: 'température de l’air',
      pressuresKpa: 'pression des pneus',
      tire: 'pneus',
      shop: 'atelier',
      notes: 'notes',
    },
  },
  recordTypes: {
    vehicle: 'Voiture',
    buildPart: 'Pièce',
    track: 'Circuit',
    lap: 'Tour',
    serviceEntry: 'Entretien',
    booking: 'Rendez-vous',
    cartItem: 'Article du panier',
    checkoutState: 'Détails du paiement',
    chatMessage: 'Message de l’assistant',
  },
  errors: {
    invalid_credentials: 'Ce courriel et ce mot de passe ne correspondent pas.',
    invalid_token: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    invalid_request: 'Une des valeurs saisies a été refusée. Vérifiez-les, puis réessayez.',
    email_taken: 'Ce courriel a déjà un compte. Connectez-vous plutôt.',
    rate_limited: 'Trop de tentatives. Attendez quelques minutes, puis réessayez.',
    order_pending: 'Le paiement d’une commande est en cours. Réessayez une fois qu’il sera réglé.',
    storage_error: 'Ce téléphone manque d’espace.',
  },
}
