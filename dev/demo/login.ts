export const DEMO_LOGIN = { email: 'demo@example.org', password: 'broodbook' }
