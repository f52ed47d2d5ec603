import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Perfil',
  sections: { tracking: 'Seguimiento', mine: 'Lo mío', preferences: 'Preferencias' },
  errors: {},
};
