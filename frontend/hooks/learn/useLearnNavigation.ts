import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import type { LessonSummary, LinkedRecipe } from '../../api/generated';
import { REPORT_CODES } from '../../domain/reportSections';
import { showToast } from '../../services/feedback';
import { useToday } from '../shared/useClock';

/** A locked lesson opens beneath the Paywall, which therefore returns to it. */
export function useOpenLesson(): (courseId: string, lesson: LessonSummary) => void {
  const navigation = useNavigation();
  return (courseId, lesson) => {
    navigation.navigate('Lesson', { courseId, lessonId: lesson.id });
    if (lesson.isLocked) navigation.navigate('Paywall');
  };
}

/** Returns a function that follows a Markdown link: recipe:<slug>, nutrient:<code> or a web address. */
export function useOpenLink(recipes: LinkedRecipe[]): (url: string) => void {
  const { t } = useTranslation(['errors', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  return (url) => {
    const recipe = recipes.find(({ slug }) => url === `recipe:${slug}`);
    const code = REPORT_CODES.find((reportCode) => url === `nutrient:${reportCode}`);
    if (recipe) navigation.navigate('RecipeDetail', { recipeId: recipe.id });
    else if (code) navigation.navigate('NutrientDetail', { code, period: 'week', date: today });
    else if (/^https?:\/\//i.test(url))
      openBrowserAsync(url).catch(() => showToast(t('common:websiteFailed')));
    else showToast(t('not_found'));
  };
}
