import type { images as english } from '../en/images';

export const images: typeof english = {
  add: 'Añadir una foto',
  change: 'Cambiar la foto',
  remove: 'Quitar la foto',
  preview: 'Tu foto',
  uploading: 'Añadiendo tu foto…',
  sources: { camera: 'Hacer una foto', library: 'Elegir de tus fotos' },
  denied: {
    camera: 'Para hacer una foto, permite el acceso a la cámara en los ajustes.',
    library: 'Para elegir una foto, permite el acceso a tus fotos en los ajustes.',
  },
  errors: {
    invalid_image: 'No hemos podido leer esa foto. Prueba con otra.',
    image_not_found: 'Esa foto ya no está disponible. Vuelve a añadirla.',
  },
};
