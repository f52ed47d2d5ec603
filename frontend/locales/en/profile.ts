export const profile = {
  title: 'Profile',
  sections: { tracking: 'Tracking', mine: 'Mine', preferences: 'Preferences' },
  errors: {},
};
