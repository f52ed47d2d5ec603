import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'Sorrel Plus',
  headline: 'Que a tu plato no le falte nada',
  summary: 'Nutrientes, planes y cursos',
  benefits: {
    nutrients: { title: 'Cada vitamina y mineral', description: 'Barras, gráficos y mejores fuentes' },
    suggestions: { title: 'Ideas para lo que te falta', description: 'Alimentos de diario que lo cubren' },
    plans: { title: 'Planes de comidas', description: 'Ya preparados o hechos a tu medida' },
    courses: { title: 'Todos los cursos en vídeo', description: 'Cocina, nutrición y primeros pasos' },
  },
  periods: {
    month: { title: 'Mensual', price: '{{price}} al mes' },
    year: { title: 'Anual', price: '{{price}} al año' },
  },
  buy: 'Comprar por {{price}}',
  restore: 'Restaurar compra',
  terms: 'Se renueva automáticamente hasta que la canceles en los ajustes de suscripciones de tu tienda.',
  welcome: 'Te damos la bienvenida a Sorrel Plus',
  nothingToRestore: 'Tu cuenta de la tienda no tiene ninguna suscripción que restaurar.',
  noOffers: {
    title: 'Sorrel Plus aún no está a la venta',
    message: 'El diario, el seguimiento de la B12, las recetas y la comunidad son gratis.',
  },
  active: {
    badge: 'Activo',
    title: 'Tienes Sorrel Plus',
    message:
      'Todo está desbloqueado hasta el {{date}}. Gestiónalo en los ajustes de suscripciones de tu tienda.',
  },
  errors: {
    purchase_failed: 'La tienda no ha podido completarlo. Inténtalo de nuevo.',
    invalid_receipt: 'No hemos podido confirmar la compra con la tienda.',
  },
};
