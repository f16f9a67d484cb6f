import type { Phrases } from '../phrases'

export const devices: Phrases['devices'] = {
  title: 'Appareils',
  account: 'Compte BEEP',
  refresh: 'Chercher de nouveaux appareils',
  upToDate: 'Les appareils sont à jour',
  providerBusy: 'BEEP limite les requêtes par minute. Les autres mesures suivent sous peu.',
  providerDown: 'BEEP ne répond pas. Voici les dernières mesures.',
  notLinked: {
    title: 'Associez vos balances et capteurs',
    message:
      'Avec un compte BEEP, chaque ruche affiche son poids, sa température et son humidité en direct.',
  },
  none: {
    title: 'Aucun appareil trouvé',
    message: 'Ajoutez un appareil dans BEEP, puis cherchez à nouveau.',
  },
  link: {
    title: 'Associer un compte BEEP',
    message:
      'Votre mot de passe BEEP sert une seule fois, pour l’association. Il n’est jamais conservé.',
    email: 'E-mail BEEP',
    password: 'Mot de passe BEEP',
    action: 'Associer',
    notVerified: 'Confirmez d’abord cette adresse avec l’e-mail envoyé par BEEP',
    expired: 'BEEP a mis fin à l’association. Refaites-la pour recevoir de nouvelles mesures.',
    again: 'Associer à nouveau',
  },
  unlink: {
    action: 'Dissocier',
    question: 'Dissocier votre compte BEEP ?',
    message: 'Ses appareils et leurs mesures seront retirés de Broodbook. BEEP garde les siens.',
  },
  assign: {
    prompt: 'Choisir sa ruche',
    rule: 'La première ruche d’un appareil reçoit toutes ses mesures passées. S’il est déplacé, les anciennes restent là où elles ont été prises.',
    noHives: 'Ajoutez d’abord une ruche, dans l’onglet Ruches.',
    notSynced: 'Cette ruche n’est pas encore sur le serveur. Réessayez après la synchronisation.',
    takeOff: 'Retirer de %{hive}',
    takeAlong: 'Emporter ses mesures',
    neverOn: 'Seulement si %{hive} n’était pas la bonne ruche',
    fromDeleted: 'Depuis la ruche supprimée où il était',
  },
  kind: { scale: 'Balance de ruche', climate: 'Capteur climatique' },
  calibration: {
    calibrated: 'Étalonnée',
    needed: 'Étalonnage requis',
    unknown: 'Étalonnage inconnu',
  },
  uncalibrated: {
    mark: 'Non étalonné',
    title: 'Poids, non étalonné',
    advice: 'Les poids de cette balance peuvent être faux. Étalonnez-la dans BEEP.',
    until: 'Les mesures jusqu’au %{date} précèdent l’étalonnage et ne sont pas comptées.',
  },
  empty: {
    mark: 'Vérifiez la balance',
    advice:
      'Vérifiez la balance : elle n’indique presque rien. La ruche est peut-être tombée ou a été déplacée.',
  },
  lastReading: 'Dernière mesure %{age}',
  noReading: 'Pas encore de mesure',
  silent: 'Muet : vérifiez la pile',
  addDevice: 'Ajouter une balance ou un capteur',
  orWeigh: 'Les poids que vous notez s’affichent aussi ici',
  days: { one: '%{count} jour', other: '%{count} jours' },
  weightKg: 'Poids',
  byHand: 'Pesée à la main',
  tempC: 'Température',
  humidityPct: 'Humidité',
  change: { one: '%{change} en %{count} jour', other: '%{change} en %{count} jours' },
  withoutSteps: 'hors sauts brusques',
  noWeights: 'Aucun poids sur cette période. Notez-en un à votre prochaine visite.',
}
