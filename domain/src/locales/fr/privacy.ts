import type { Phrases } from '../phrases'

export const privacy: Phrases['privacy'] = {
  title: 'Confidentialité',
  named: 'Votre carnet est conservé sur le serveur %{server}. Responsable : %{operator}',
  unnamed:
    'Votre carnet est conservé sur le serveur %{server}. L’exploitant de ce serveur en est responsable.',
  sections: {
    purpose: {
      title: 'En bref',
      text: 'Broodbook utilise vos données pour tenir votre carnet et faire ce que vous lui demandez. Il n’affiche aucune publicité et ne vous piste pas. Aucun autre compte ne peut voir votre carnet.',
    },
    account: {
      title: 'Votre compte',
      text: 'Le serveur conserve votre adresse e-mail, la date de votre inscription et vos réglages. De votre mot de passe, et de la clé qui garde chaque téléphone connecté, il ne conserve qu’une empreinte. Si vous saisissez vos nom, adresse et numéro d’apiculteur pour le registre, il les conserve aussi.',
    },
    journal: {
      title: 'Votre carnet',
      text: 'Le serveur conserve tout ce que vous enregistrez : fiches, notes, tâches, photos, coordonnées des ruchers, noms des fournisseurs, éleveurs et vétérinaires, ainsi que vos échanges avec l’assistant. Pour réunir le travail de vos téléphones, il note quand une fiche a changé et sur quel téléphone, par un identifiant aléatoire. Les photos sont conservées sans la position ni les données d’appareil qu’elles renferment. L’exploitant, et toute société qui héberge le serveur ou ses photos, peuvent accéder à ces données.',
    },
    phone: {
      title: 'Sur votre téléphone',
      text: 'L’application garde une copie de votre carnet, que la sauvegarde du téléphone peut inclure. Cette copie, votre adresse e-mail et vos réglages, y compris vos informations pour le registre, restent après la déconnexion, sauf si vous choisissez de les retirer. Les rappels sont créés sur le téléphone. Les exports et le diagnostic ne vont que là où vous les partagez, et le diagnostic ne contient aucun texte de votre carnet.',
    },
    permissions: {
      title: 'Appareil photo et position',
      text: 'L’application ne lit votre position qu’à votre demande, et seulement les photos que vous prenez ou choisissez. Pour compter les varroas, l’application envoie la photo au serveur en morceaux nets, avant que vous enregistriez. Le serveur compte lui-même et ne garde aucun morceau. Les étiquettes sont lues sur le téléphone. Sous Android, cela passe par ML Kit de Google, qui peut envoyer à Google des données sur l’appareil et sur sa propre utilisation, mais aucune image.',
    },
    weather: {
      title: 'Météo',
      text: 'Si un rucher a une position, le serveur interroge un service de prévisions tel qu’Open-Meteo. Il envoie les coordonnées arrondies à environ un kilomètre, et rien sur vous.',
    },
    devices: {
      title: 'Balances et capteurs',
      text: 'Si vous associez un compte BEEP, le serveur en transmet l’adresse e-mail et le mot de passe à BEEP, puis lui demande vos appareils et leurs mesures. Il les conserve, avec cette adresse et une clé d’accès chiffrée, mais jamais le mot de passe. BEEP ne reçoit rien de votre carnet. Dissocier le compte efface tout cela du serveur.',
    },
    assistant: {
      title: 'L’assistant',
      text: 'Votre téléphone répond aux questions suggérées. Après votre accord, le serveur répond aux questions saisies. Si l’exploitant a configuré un modèle de langage, qu’une autre société peut fournir, ce modèle reçoit votre question. Il peut aussi recevoir les fiches et notes des 12 derniers mois, les reines actuelles, les tâches ouvertes et les traitements en cours, avec les noms des ruches et des ruchers. Il ne reçoit ni coordonnées, ni photos, ni données du compte.',
    },
    mail: {
      title: 'E-mail',
      text: 'Broodbook ne vous écrit que si quelqu’un demande à réinitialiser votre mot de passe. Le service de messagerie de l’exploitant reçoit alors votre adresse et le message avec son lien.',
    },
    logs: {
      title: 'Journaux techniques',
      text: 'Pour empêcher de deviner un mot de passe, le serveur compte les tentatives d’inscription, de connexion, de réinitialisation et de changement de mot de passe ou d’adresse, par adresse réseau et par adresse e-mail. Un compteur expire en 15 minutes au plus, et la tentative suivante, de qui que ce soit, l’efface. Le journal du serveur contient l’heure, le type et le résultat des requêtes ainsi que la cause des erreurs, sans vos adresses ni texte du carnet. L’hébergement de l’exploitant peut tenir ses propres journaux.',
    },
    deletion: {
      title: 'Suppression',
      text: 'Vos données sont conservées jusqu’à ce que vous les supprimiez. D’une fiche supprimée ne restent que l’identifiant, le type, la date et une somme de contrôle. Supprimer votre compte, dans les réglages ou sur %{deletionPage}, efface toutes vos données du serveur. Seules restent les empreintes des clés de vos téléphones, sans lien avec vous, afin qu’un téléphone encore connecté sache qu’il doit retirer sa copie. Les sauvegardes de l’exploitant contiennent vos données jusqu’à leur destruction.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Dans l’application, vous pouvez à tout moment consulter, corriger, exporter et supprimer vos données. Pour le reste, adressez-vous à l’exploitant. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
  },
}
