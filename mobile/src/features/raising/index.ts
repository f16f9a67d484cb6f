export { PlanCard } from './PlanCard'
export { EditPlanScreen, NewPlanScreen } from './screens'
