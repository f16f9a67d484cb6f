import { registerPhrases } from '@broodbook/domain/register'
import { defineText } from '@/core/i18n'
import { usePreferences } from '@/core/session'

/** The words that the screen shares with the printed page. */
export function useRegisterWords(): typeof registerPhrases.en {
  return registerPhrases[usePreferences().locale]
}

export const useText = defineText({
  en: {
    allApiaries: 'All apiaries',
    complete: 'Every entry has all that the law asks for.',
    onlyIncomplete: 'Show only these',
    showAll: 'Show all',
    incomplete: {
      one: '%{count} entry lacks a legal detail. Tap it to complete it.',
      other: '%{count} entries lack a legal detail. Tap one to complete it.',
    },
    withdrawal: 'withdrawal until %{day}',
    missing: 'Missing: %{fields}',
    csv: 'CSV',
    pdf: 'Share PDF',
    empty: {
      title: 'No treatments yet',
      message: 'Record a treatment on a hive, and it appears here, ready for the bee inspector.',
      action: 'Choose a hive',
    },
  },
  de: {
    allApiaries: 'Alle Bienenstände',
    complete: 'Jeder Eintrag hat alle Pflichtangaben.',
    onlyIncomplete: 'Nur diese zeigen',
    showAll: 'Alle zeigen',
    incomplete: {
      one: 'Bei %{count} Eintrag fehlt eine Pflichtangabe. Tippe ihn zum Ergänzen an.',
      other: 'Bei %{count} Einträgen fehlen Pflichtangaben. Tippe einen zum Ergänzen an.',
    },
    withdrawal: 'Wartezeit bis %{day}',
    missing: 'Es fehlt: %{fields}',
    csv: 'CSV',
    pdf: 'PDF teilen',
    empty: {
      title: 'Noch keine Behandlungen',
      message:
        'Trage bei einem Volk eine Behandlung ein, dann steht sie hier, bereit fürs Veterinäramt.',
      action: 'Volk wählen',
    },
  },
  fr: {
    allApiaries: 'Tous les ruchers',
    complete: 'Chaque entrée comporte toutes les mentions obligatoires.',
    onlyIncomplete: 'N’afficher que celles-ci',
    showAll: 'Tout afficher',
    incomplete: {
      one: '%{count} entrée à compléter. Touchez-la pour l’ouvrir.',
      other: '%{count} entrées à compléter. Touchez-en une pour l’ouvrir.',
    },
    withdrawal: 'attente jusqu’au %{day}',
    missing: 'Il manque : %{fields}',
    csv: 'CSV',
    pdf: 'Partager le PDF',
    empty: {
      title: 'Aucun traitement pour l’instant',
      message: 'Notez un traitement sur une ruche : il apparaîtra ici, prêt pour un contrôle.',
      action: 'Choisir une ruche',
    },
  },
  es: {
    allApiaries: 'Todos los colmenares',
    complete: 'Todas las entradas tienen los datos obligatorios.',
    onlyIncomplete: 'Mostrar solo estas',
    showAll: 'Mostrar todas',
    incomplete: {
      one: 'A %{count} entrada le falta un dato obligatorio. Tócala para completarla.',
      other: 'A %{count} entradas les faltan datos obligatorios. Toca una para completarla.',
    },
    withdrawal: 'espera hasta el %{day}',
    missing: 'Falta: %{fields}',
    csv: 'CSV',
    pdf: 'Compartir PDF',
    empty: {
      title: 'Aún no hay tratamientos',
      message: 'Anota un tratamiento en una colmena y aparecerá aquí, listo para la inspección.',
      action: 'Elegir una colmena',
    },
  },
})
