export * from './AccountShell'
export * from './AppShell'
