import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{step}} de {{total}}',
  steps: {
    dietType: {
      title: '¿Cómo te alimentas?',
      message: 'Adaptaremos las recetas, los planes y los sitios. Puedes cambiarlo cuando quieras.',
    },
    allergens: {
      title: '¿Evitas algo?',
      message: 'Lo quitaremos de tus planes y sugerencias. Si no evitas nada, continúa.',
    },
    body: {
      title: 'Un poco sobre ti',
      message: 'Con esto calculamos tus objetivos. Los demás miembros nunca lo ven.',
    },
    activity: { title: '¿Cuánto te mueves?', message: 'Piensa en una semana normal.' },
    goal: {
      title: '¿Cuál es tu meta?',
      message: 'Tus objetivos de vitaminas y minerales serán los mismos elijas lo que elijas.',
    },
    b12: { title: '¿Tomas B12?' },
    targets: { title: 'Tus objetivos diarios', message: 'Puedes ajustarlos en tu perfil.' },
  },
  finish: 'Empezar',
  errors: {},
};
