export { requireToken } from './authenticate'
export { accountRoutes, signInRoutes } from './routes'
