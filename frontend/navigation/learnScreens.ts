import { CourseEditorScreen } from '../screens/learn/CourseEditorScreen';
import { CourseManagementScreen } from '../screens/learn/CourseManagementScreen';
import { CourseScreen } from '../screens/learn/CourseScreen';
import { GuideEditorScreen } from '../screens/learn/GuideEditorScreen';
import { GuideManagementScreen } from '../screens/learn/GuideManagementScreen';
import { GuideScreen } from '../screens/learn/GuideScreen';
import { LessonEditorScreen } from '../screens/learn/LessonEditorScreen';
import { LessonScreen } from '../screens/learn/LessonScreen';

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
