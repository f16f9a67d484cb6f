export * from './keepErrors'
export * from './shareDiagnostics'
