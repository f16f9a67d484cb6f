export const forms = {
  draft: {
    restored: 'Votre saisie inachevée est là, telle que vous l’avez laissée.',
    from: 'Cette saisie inachevée est datée du %{date} (%{ago}).',
    left: 'Vous avez laissé cette saisie inachevée le %{date} (%{ago}).',
    carryOn: 'La compléter',
    startAfresh: 'Recommencer',
    saveFor: 'Enregistrer pour le %{date}',
  },
  higherNumber: 'Ou saisissez le nombre',
  whichNumber: 'Que voulez-vous dire ?',
  unusual: {
    title: '%{label} : %{amount} ?',
    message: 'C’est bien plus que d’habitude.',
    save: 'Enregistrer quand même',
    correct: 'Corriger',
  },
  search: {
    label: 'Rechercher par nom',
    more: 'Utilisez la recherche pour trouver le reste (%{count}).',
  },
}
