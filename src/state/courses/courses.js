import { useNavigation } from '@react-navigation/native';
import { Refusal } from '../../rules/Refusal.js';
import { slug } from '../../rules/study/submissions.js';
import { addCourse } from '../../sync/courses.js';
import { offerPlan, requirePlan, usePlanAction } from '../plans/access.js';
import { currentApi } from '../account/api.js';
import { persistedStore } from '../ui/persistedStore.js';
import { currentLibrary } from '../library/library.js';
import { refreshProfile } from '../account/profile.js';
import { useServerQuery } from '../account/serverQuery.js';

/** The course list as last fetched, or null if it never was. */
export const useCourseCache = persistedStore('courses');

export function useCourses() {
  const { error, refetch } = useServerQuery(['courses'], async (api) =>
    useCourseCache.setState({ courses: await api.listCourses() }),
  );
  return { courses: useCourseCache((cache) => cache.courses), error, refetch };
}

/** A course with its preview, or from the cached list without one. */
export function useCourse(courseId) {
  const { data, error, refetch } = useServerQuery(['course', courseId], async (api) => {
    if (!slug.safeParse(courseId).success) throw new Refusal('notFound');
    return api.getCourse(courseId);
  });
  const cached = useCourseCache((cache) => cache.courses?.find(({ id }) => id === courseId));
  return { course: data ?? (error?.code === 'notFound' ? undefined : cached), error, refetch };
}

/** A course above the plan opens under the Paywall, so going back from there shows its preview. */
export function useOpenCourse() {
  const navigation = useNavigation();
  return (course) => {
    navigation.navigate('Course', { courseId: course.id });
    try {
      requirePlan({ action: 'addCourse', course });
    } catch (refusal) {
      offerPlan(navigation.navigate, refusal, null);
    }
  };
}

export function useAddCourse(course) {
  const navigation = useNavigation();
  return usePlanAction(
    async () => {
      requirePlan({ action: 'addCourse', course });
      // A purchase made offline must reach the server before it will send a premium course.
      if (course.premium) await refreshProfile();
      return addCourse(currentLibrary(), currentApi(), course.id);
    },
    // A slow download must not take over whatever the learner has opened since.
    {
      onDone: (collectionId) =>
        navigation.isFocused() && navigation.replace('Collection', { collectionId }),
    },
  );
}
