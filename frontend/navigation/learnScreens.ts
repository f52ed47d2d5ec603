import { CourseScreen } from '../screens/learn/CourseScreen';
import { CourseEditorScreen } from '../screens/learn/CourseEditorScreen';
import { CourseManagementScreen } from '../screens/learn/CourseManagementScreen';
import { GuideScreen } from '../screens/learn/GuideScreen';
import { GuideEditorScreen } from '../screens/learn/GuideEditorScreen';
import { GuideManagementScreen } from '../screens/learn/GuideManagementScreen';
import { LessonScreen } from '../screens/learn/LessonScreen';
import { LessonEditorScreen } from '../screens/learn/LessonEditorScreen';

export const learnScreens = {
  Course: CourseScreen,
  Lesson: LessonScreen,
  Guide: GuideScreen,
  CourseManagement: CourseManagementScreen,
  CourseEditor: CourseEditorScreen,
  LessonEditor: LessonEditorScreen,
  GuideManagement: GuideManagementScreen,
  GuideEditor: GuideEditorScreen,
};
