import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ItemRow } from '../components/library/ItemRow.js';
import { CourseFacts } from '../components/courses/CourseFacts.js';
import { Loading } from '../components/Loading.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { Unavailable } from '../components/Unavailable.js';
import { courseCollectionId } from '../rules/sync/syncRows.js';
import { useCollection } from '../state/library/collections.js';
import { useAddCourse, useCourse } from '../state/courses/courses.js';
import { useLocks } from '../state/plans/plan.js';
import { layout } from '../styles/layout.js';

export function CourseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const { course, error, refetch } = useCourse(courseId);
  const { data: added } = useCollection(courseCollectionId(courseId));
  const adding = useAddCourse(course);
  const lockOn = useLocks();
  if (!course) return <Unavailable error={error} onRetry={refetch} />;

  const footer = added ? (
    <Button
      icon="play"
      label={t('courses.open')}
      onPress={() => navigation.replace('Collection', { collectionId: added.id })}
      style={layout.grow}
    />
  ) : (
    <Button
      icon={lockOn({ action: 'addCourse', course }) ? 'lock' : 'plus'}
      label={t('courses.add')}
      busy={adding.busy}
      onPress={adding.run}
      style={layout.grow}
    />
  );
  return (
    <Screen title={course.title} footer={footer}>
      <CourseFacts course={course} isAdded={Boolean(added)} />
      <AppText>{course.description}</AppText>
      <AppText variant="heading" level={2}>
        {t('courses.preview')}
      </AppText>
      {!course.preview && (error ? <Notice message={t('courses.offline')} /> : <Loading />)}
      <View>
        {course.preview?.map((item, index) => (
          <ItemRow key={item.id} item={item} number={index + 1} />
        ))}
      </View>
    </Screen>
  );
}
