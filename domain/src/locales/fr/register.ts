import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  title: 'Registre des traitements',
  treatments: { one: '%{count} traitement', other: '%{count} traitements' },
  incomplete: { one: '%{count} incomplet', other: '%{count} incomplets' },
  days: { one: '%{count} jour', other: '%{count} jours' },
  until: 'jusqu’au %{day}',
  photoKept: 'Photo conservée',
  column: {
    colonies: 'Colonies traitées',
    given: 'Début, durée',
    product: 'Médicament, lot',
    quantity: 'Quantité par colonie, dose, méthode',
    withdrawal: 'Temps d’attente',
    supplier: 'Fournisseur, adresse',
    purchase: 'Preuve, date d’achat',
    vet: 'Vétérinaire',
  },
  lacks: {
    quantity: 'Quantité manquante',
    withdrawalDays: 'Attente manquante',
    supplierName: 'Fournisseur manquant',
    supplierAddress: 'Adresse manquante',
    photoKeys: 'Preuve manquante',
  },
  blank: {
    keeper: 'Nom et adresse de l’apiculteur',
    number: 'Numéro d’apiculteur',
    date: 'Lieu et date',
    signature: 'Signature',
  },
  law: 'Registre des médicaments vétérinaires prévu à l’article 108 du règlement (UE) 2019/6. À conserver au moins cinq ans, avec les preuves d’achat.',
  now: {
    moved: 'aujourd’hui au rucher %{apiary}',
    renamed: 'aujourd’hui « %{name} »',
    both: 'aujourd’hui « %{name} » au rucher %{apiary}',
  },
}
