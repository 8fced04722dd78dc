import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEW_AT_A_TIME } from '../../rules/study/today.js';
import { useDealAhead } from '../../state/study/dealing.js';
import { useStartToday } from '../../state/study/today.js';
import { useSettings } from '../../state/ui/settings.js';
import { styles } from '../../styles/components/study/Today.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { LastStudied } from '../library/LastStudied.js';
import { TodayPanel } from './TodayPanel.js';

const lastStudied = (collections) =>
  collections
    .filter(({ lastStudiedAt, figures }) => lastStudiedAt && figures.itemCount > 0)
    .sort((a, b) => b.lastStudiedAt - a.lastStudiedAt)[0];

function TodayButtons({ today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { study, learnMore } = useStartToday();
  const { next, dueCount, newCount, moreUpTo } = today;
  const length = useSettings((settings) => settings.sessionLength);
  useDealAhead(next && { chain: 'today', length });
  if (!next) {
    const label = t('today.learnMore', { number: NEW_AT_A_TIME });
    return moreUpTo && <Button kind="secondary" label={label} onPress={() => learnMore(today)} />;
  }
  return (
    <View style={layout.row}>
      <Button
        icon="play"
        label={t('today.study')}
        aria-label={t('today.studyLabel', { dueCount, newCount })}
        onPress={study}
        style={[layout.fill, styles.tall]}
      />
      <IconButton
        kind="outline"
        icon="headphones"
        label={t('today.listen')}
        onPress={() => navigation.navigate('ListenToday')}
        style={[styles.tall, styles.square]}
      />
    </View>
  );
}

/** The top of Home: the day's plan, and the collection that was studied last. */
export function ContinueStudying({ today, collections, onOpen }) {
  const { t } = useTranslation();
  const recent = lastStudied(collections);
  if (!today && !recent) return null;
  return (
    <View style={layout.tightStack}>
      <AppText variant="heading" level={2}>
        {t('home.continueStudying')}
      </AppText>
      {today && (
        <TodayPanel today={today}>
          <TodayButtons today={today} />
        </TodayPanel>
      )}
      {recent && <LastStudied collection={recent} onOpen={onOpen} />}
    </View>
  );
}
