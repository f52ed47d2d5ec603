import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Vegetal y sin carencias',
    message: 'Sigue tu B12, hierro y proteína, y descubre recetas, sitios y gente como tú.',
    signUp: 'Crear una cuenta',
    signIn: 'Ya tengo una cuenta',
  },
  google: 'Continuar con Google',
  fields: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    passwordHint: 'Al menos {{min}} caracteres',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    code: 'Código de seis cifras',
    codeHint: 'Es válido durante 15 minutos. Mira también en el correo no deseado.',
  },
  validation: { email: 'Escribe una dirección como nombre@ejemplo.com', code: 'Escribe las seis cifras' },
  signUp: { title: 'Crea tu cuenta', message: 'Es gratis y solo lleva un minuto.', submit: 'Crear cuenta' },
  signIn: {
    title: 'Hola de nuevo',
    message: 'Inicia sesión y sigue donde lo dejaste.',
    submit: 'Iniciar sesión',
    forgotPassword: '¿Has olvidado tu contraseña?',
  },
  code: {
    resend: 'Enviar otro código',
    resent: 'Tienes un código nuevo en camino. Los anteriores ya no sirven.',
  },
  confirmEmail: {
    title: 'Confirma tu correo',
    open: 'Escribir código',
    message: 'Escribe el código que hemos enviado a {{email}}.',
    submit: 'Confirmar',
    done: 'Tu correo está confirmado',
  },
  resetRequest: {
    title: 'Restablece tu contraseña',
    message: 'Te enviaremos un código de seis cifras.',
    submit: 'Enviar código',
  },
  resetCode: {
    title: 'Revisa tu correo',
    message: 'Si {{email}} tiene una cuenta, le hemos enviado un código.',
  },
  resetPassword: { title: 'Elige una contraseña', submit: 'Guardar e iniciar sesión' },
  changePassword: {
    title: 'Cambiar contraseña',
    message: 'Se cerrará la sesión en tus otros dispositivos.',
    done: 'Has cambiado tu contraseña',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en Sorrel?',
    message: 'Todo lo que has registrado está guardado en tu cuenta.',
    unsynced_one:
      'Hay {{count}} cambio sin sincronizar. Se queda en este teléfono y se enviará cuando vuelvas a iniciar sesión aquí.',
    unsynced_other:
      'Hay {{count}} cambios sin sincronizar. Se quedan en este teléfono y se enviarán cuando vuelvas a iniciar sesión aquí.',
  },
  deleteAccount: {
    open: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message: 'No se puede deshacer. Perderás:',
    consequences: {
      tracking: 'Tu diario, tus pesos y tus objetivos',
      content: 'Tus recetas, favoritos, reseñas y avances en los cursos',
      community: 'Tus publicaciones, tus mensajes y los eventos que organizas',
    },
    exportHint: '¿Quieres una copia? Exporta antes tus datos desde el perfil.',
    subscriptionHint: 'Esto no cancela Sorrel Plus. Cancélalo en los ajustes de suscripciones de tu tienda.',
    word: 'ELIMINAR',
    prompt: 'Escribe {{word}} para confirmar',
    mismatch: 'No coincide con {{word}}',
    submit: 'Eliminar mi cuenta',
    done: 'Tu cuenta se ha eliminado',
  },
  errors: {
    email_taken: 'Esta dirección ya tiene una cuenta. Inicia sesión.',
    invalid_credentials: 'El correo y la contraseña no coinciden.',
    wrong_password: 'Esa no es tu contraseña actual.',
    invalid_code: 'El código no es correcto o ha caducado. Revísalo o pide otro.',
    invalid_google_token: 'Google no ha podido confirmar esa cuenta. Reinténtalo o usa tu correo.',
    google_unavailable: 'No se ha podido iniciar sesión con Google. Inténtalo de nuevo.',
  },
};
