import type { places as english } from '../en/places';

export const places: typeof english = {
  explore: {
    segments: { places: 'Lugares', learn: 'Aprender' },
    subtitles: { places: 'Dónde comer y comprar', learn: 'Guías y cursos en vídeo' },
  },
  errors: {},
};
