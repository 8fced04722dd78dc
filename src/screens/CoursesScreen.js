import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { CourseFacts } from '../components/courses/CourseFacts.js';
import { Icon } from '../components/Icon.js';
import { Loading } from '../components/Loading.js';
import { EmptyState, Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SearchField } from '../components/SearchField.js';
import { Touchable } from '../components/Touchable.js';
import { withTitleMatching } from '../rules/text.js';
import { useCollections } from '../state/library/collections.js';
import { useCourses, useOpenCourse } from '../state/courses/courses.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Home.styles.js';

export function CoursesScreen() {
  const { t } = useTranslation();
  const { courses, error, refetch } = useCourses();
  const { data: collections = [] } = useCollections();
  const openCourse = useOpenCourse();
  const [search, setSearch] = useState('');

  if (!courses) {
    return (
      <Screen tab title={t('tabs.Courses')}>
        {error ? (
          <EmptyState icon="cloud-off-outline" message={t('courses.offline')}>
            <Button label={t('common.tryAgain')} onPress={refetch} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  const matches = withTitleMatching(courses, search);
  return (
    <Screen tab title={t('tabs.Courses')}>
      <SearchField label={t('courses.search')} value={search} onChangeText={setSearch} />
      {error && <Notice message={t('courses.cached')} />}
      {matches.length === 0 && (
        <EmptyState icon="magnify" message={t(search ? 'courses.noMatch' : 'courses.none')} />
      )}
      <View style={styles.grid}>
        {matches.map((course) => (
          <Touchable key={course.id} onPress={() => openCourse(course)} style={styles.tile}>
            <View style={layout.row}>
              <View style={[layout.fill, layout.tightStack]}>
                <AppText variant="panelTitle">{course.title}</AppText>
                <CourseFacts
                  course={course}
                  isAdded={collections.some(({ courseId }) => courseId === course.id)}
                />
              </View>
              <Icon name="chevron-right" tone="muted" />
            </View>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}
