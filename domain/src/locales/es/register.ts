import type { Phrases } from '../phrases'

export const register: Phrases['register'] = {
  title: 'Registro de tratamientos',
  treatments: { one: '%{count} tratamiento', other: '%{count} tratamientos' },
  incomplete: { one: '%{count} incompleto', other: '%{count} incompletos' },
  days: { one: '%{count} día', other: '%{count} días' },
  until: 'hasta el %{day}',
  photoKept: 'Foto archivada',
  column: {
    colonies: 'Colonias tratadas',
    given: 'Inicio, duración',
    product: 'Medicamento, lote',
    quantity: 'Cantidad por colonia, dosis, método',
    withdrawal: 'Tiempo de espera',
    supplier: 'Proveedor, dirección',
    purchase: 'Justificante, compra',
    vet: 'Veterinario',
  },
  lacks: {
    quantity: 'Falta la cantidad',
    withdrawalDays: 'Falta el plazo',
    supplierName: 'Falta el proveedor',
    supplierAddress: 'Falta la dirección',
    photoKeys: 'Falta justificante',
  },
  blank: {
    keeper: 'Nombre y dirección del apicultor',
    number: 'Código de explotación',
    date: 'Lugar y fecha',
    signature: 'Firma',
  },
  law: 'Registro de medicamentos veterinarios según el artículo 108 del Reglamento (UE) 2019/6. Debe conservarse al menos cinco años, con los justificantes de compra.',
  now: {
    moved: 'ahora en %{apiary}',
    renamed: 'ahora «%{name}»',
    both: 'ahora «%{name}» en %{apiary}',
  },
}
