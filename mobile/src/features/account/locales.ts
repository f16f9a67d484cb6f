import { defineText } from '@/core/i18n'

export const useText = defineText({
  en: {
    email: 'E-mail',
    password: 'Password',
    signIn: { title: 'Welcome back', action: 'Sign in', other: 'Create an account' },
    signUp: { title: 'Start your journal', action: 'Sign up', other: 'I already have an account' },
  },
  de: {
    email: 'E-Mail',
    password: 'Passwort',
    signIn: { title: 'Willkommen zurück', action: 'Anmelden', other: 'Konto erstellen' },
    signUp: {
      title: 'Beginne dein Stockbuch',
      action: 'Registrieren',
      other: 'Ich habe schon ein Konto',
    },
  },
  fr: {
    email: 'E-mail',
    password: 'Mot de passe',
    signIn: { title: 'Bon retour', action: 'Se connecter', other: 'Créer un compte' },
    signUp: { title: 'Ouvrez votre carnet', action: 'S’inscrire', other: 'J’ai déjà un compte' },
  },
  es: {
    email: 'Correo',
    password: 'Contraseña',
    signIn: { title: 'Hola de nuevo', action: 'Iniciar sesión', other: 'Crear una cuenta' },
    signUp: { title: 'Empieza tu cuaderno', action: 'Registrarse', other: 'Ya tengo una cuenta' },
  },
})
