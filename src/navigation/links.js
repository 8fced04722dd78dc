import { getStateFromPath } from '@react-navigation/native';
import { useAccount } from '../state/account/account.js';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Welcome: 'welcome',
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    Tabs: {
      screens: { Home: '', Courses: 'courses', Leaderboards: 'leaderboards', Profile: 'profile' },
    },
    Course: 'courses/:courseId',
    Paywall: 'plans',
    Progress: 'progress',
    Collection: 'collections/:collectionId',
    CollectionEditor: 'collection-editor/:collectionId?',
    Import: 'import/:collectionId?',
    ItemEditor: 'collections/:collectionId/item/:itemId?',
    Listen: 'collections/:collectionId/listen',
    ListenToday: 'today/listen',
    Study: 'collections/:collectionId/study/:mode',
    Results: 'collections/:collectionId/results/:recordId',
  },
};

/** After a reload inside a collection, Back leads to that collection. From Today it leads Home. */
function withCollectionBelow(state) {
  const top = state?.routes.at(-1);
  const collectionId = top?.params?.collectionId;
  if (!collectionId || top.name === 'Collection' || top.params.chain === 'today') return state;
  const collection = { name: 'Collection', params: { collectionId } };
  const routes = [...state.routes.slice(0, -1), collection, top];
  return { ...state, routes, index: routes.length - 1 };
}

function withCoursesBelow(state) {
  const top = state?.routes.at(-1);
  if (top?.name !== 'Course') return state;
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: 'Courses' }] } }, top] };
}

/** Until somebody is studying, every address but those of the two forms leads to Welcome. */
function withWelcomeBelow(state) {
  const forms = state?.routes.filter(({ name }) => name === 'SignIn' || name === 'SignUp') ?? [];
  return { routes: [{ name: 'Welcome' }, ...forms], index: forms.length };
}

export const linking = {
  prefixes: ['flashcardstudy://'],
  config,
  getStateFromPath: (path, options) => {
    const state = getStateFromPath(path, options);
    return useAccount.getState().hasEntered
      ? withCoursesBelow(withCollectionBelow(state))
      : withWelcomeBelow(state);
  },
};
