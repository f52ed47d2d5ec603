import { auth } from './auth';
import { cities } from './cities';
import { common } from './common';
import { community } from './community';
import { dataTransfer } from './dataTransfer';
import { foods } from './foods';
import { images } from './images';
import { learn } from './learn';
import { moderation } from './moderation';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { places } from './places';
import { plans } from './plans';
import { portions } from './portions';
import { profile } from './profile';
import { recipes } from './recipes';
import { report } from './report';
import { supplements } from './supplements';
import { today } from './today';

export const en = {
  common,
  portions,
  auth,
  onboarding,
  profile,
  paywall,
  today,
  foods,
  report,
  supplements,
  dataTransfer,
  recipes,
  images,
  moderation,
  plans,
  community,
  cities,
  places,
  learn,
  errors: {
    ...common.errors,
    ...auth.errors,
    ...onboarding.errors,
    ...profile.errors,
    ...paywall.errors,
    ...today.errors,
    ...foods.errors,
    ...report.errors,
    ...supplements.errors,
    ...dataTransfer.errors,
    ...recipes.errors,
    ...images.errors,
    ...moderation.errors,
    ...plans.errors,
    ...community.errors,
    ...cities.errors,
    ...places.errors,
    ...learn.errors,
  },
};
