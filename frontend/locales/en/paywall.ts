export const paywall = {
  title: 'Sorrel Plus',
  headline: 'Know that your plate has it all',
  summary: 'Every nutrient, plan and course',
  benefits: {
    nutrients: { title: 'Every vitamin and mineral', description: 'Daily bars, charts and top sources' },
    suggestions: { title: 'Top-ups for what’s missing', description: 'Everyday foods that close your gaps' },
    plans: { title: 'Meal plans', description: 'Ready-made, or built for your targets' },
    courses: { title: 'All the video courses', description: 'Cooking, nutrition and first steps' },
  },
  periods: {
    month: { title: 'Monthly', price: '{{price}} a month' },
    year: { title: 'Yearly', price: '{{price}} a year' },
  },
  buy: 'Buy for {{price}}',
  restore: 'Restore purchase',
  terms: 'Renews automatically until you cancel in your store’s subscription settings.',
  welcome: 'Welcome to Sorrel Plus',
  nothingToRestore: 'Your store account has no subscription to restore.',
  noOffers: {
    title: 'Sorrel Plus isn’t on sale yet',
    message: 'Your food log, B12 tracking, recipes and the community are free to use.',
  },
  active: {
    badge: 'Active',
    title: 'You have Sorrel Plus',
    message: 'Everything is unlocked until {{date}}. Manage it in your store’s subscription settings.',
  },
  errors: {
    purchase_failed: 'The store couldn’t complete that. Please try again.',
    invalid_receipt: 'We couldn’t confirm that purchase with the store.',
  },
};
