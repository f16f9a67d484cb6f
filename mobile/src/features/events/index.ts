export { AddEventButton } from './AddEventButton'
export { EventScreen } from './EventScreen'
export { NewEventScreen } from './NewEventScreen'
export { TreatmentNotice } from './TreatmentNotice'
