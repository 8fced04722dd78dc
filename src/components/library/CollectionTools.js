import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeCollection, useLanguageSample } from '../../state/library/collections.js';
import { layout } from '../../styles/layout.js';
import { Button } from '../Button.js';
import { DeleteButton } from '../DeleteButton.js';
import { ExportActions } from '../deck/ExportActions.js';
import { LanguagesDialog } from './LanguagesDialog.js';

/** What can be done with a collection's items as a whole. */
export function CollectionTools({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sample, setSample] = useState(null);
  const { id, title, source, figures } = collection;
  const chooseLanguages = useLanguageSample(collection, setSample);

  return (
    <View style={layout.wrap}>
      {source === 'own' && <ExportActions collection={collection} />}
      {source === 'own' && figures.itemCount > 0 && (
        <Button
          kind="outline"
          icon="translate"
          label={t('languages.open')}
          onPress={chooseLanguages.run}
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
