export const places = {
  explore: {
    segments: { places: 'Places', learn: 'Learn' },
    subtitles: { places: 'Eat out and shop with ease', learn: 'Guides and video courses' },
  },
  errors: {},
};
