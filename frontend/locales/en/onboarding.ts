export const onboarding = {
  progress: '{{step}} of {{total}}',
  steps: {
    dietType: {
      title: 'How do you eat?',
      message: 'We’ll match recipes, plans and places to it. You can change this any time.',
    },
    allergens: {
      title: 'Anything to avoid?',
      message: 'We’ll leave it out of your plans and suggestions. If there’s nothing, just continue.',
    },
    body: {
      title: 'A little about you',
      message: 'This sets your daily targets. Other members never see it.',
    },
    activity: { title: 'How active are you?', message: 'Think of an ordinary week.' },
    goal: {
      title: 'What’s your goal?',
      message: 'Your vitamin and mineral targets stay the same whichever you choose.',
    },
    b12: { title: 'Do you take B12?' },
    targets: { title: 'Your daily targets', message: 'You can adjust any of them in Profile.' },
  },
  finish: 'Start tracking',
  errors: {},
};
