import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeCollection, useLanguageSample } from '../../state/library/collections.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Collection.styles.js';
import { Button } from '../Button.js';
import { DeleteButton } from '../DeleteButton.js';
import { PrintButton } from '../deck/ExportActions.js';
import { LanguagesDialog } from './LanguagesDialog.js';

/** What can be done with a collection's items as a whole. */
export function CollectionTools({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sample, setSample] = useState(null);
  const { id, title, source } = collection;
  const chooseLanguages = useLanguageSample(collection, setSample);

  return (
    <View style={source === 'own' && layout.wrap}>
      {source === 'own' && <PrintButton collection={collection} style={styles.action} />}
      {source === 'own' && (
        <Button
          kind="outline"
          icon="translate"
          label={t('languages.open')}
          onPress={chooseLanguages.run}
          style={styles.action}
        />
      )}
      {source === 'course' && (
        <DeleteButton
          label={t('collection.removeCourse')}
          title={t('collection.removeCourseTitle', { title })}
          message={t('collection.removeCourseMessage')}
          confirmLabel={t('collection.remove')}
          onDelete={() => removeCollection(id)}
          onDone={() => navigation.popToTop()}
        />
      )}
      {sample && (
        <LanguagesDialog collection={collection} sample={sample} onClose={() => setSample(null)} />
      )}
    </View>
  );
}
