import '../locales/laterStrings.js';

// Every screen but Welcome and Home. They arrive as one script, and each runs when it first opens.
export const LATER_SCREENS = {
  CollectionEditorScreen: () => require('../screens/CollectionEditorScreen.js'),
  CollectionScreen: () => require('../screens/CollectionScreen.js'),
  CourseScreen: () => require('../screens/CourseScreen.js'),
  CoursesScreen: () => require('../screens/CoursesScreen.js'),
  ImportScreen: () => require('../screens/ImportScreen.js'),
  ItemEditorScreen: () => require('../screens/ItemEditorScreen.js'),
  LeaderboardsScreen: () => require('../screens/LeaderboardsScreen.js'),
  ListenScreen: () => require('../screens/ListenScreen.js'),
  PaywallScreen: () => require('../screens/PaywallScreen.js'),
  ProfileScreen: () => require('../screens/ProfileScreen.js'),
  ProgressScreen: () => require('../screens/ProgressScreen.js'),
  ResultsScreen: () => require('../screens/ResultsScreen.js'),
  SignInScreen: () => require('../screens/SignInScreen.js'),
  StudyRehearsal: () => require('../screens/StudyRehearsal.js'),
  StudyScreen: () => require('../screens/StudyScreen.js'),
};
