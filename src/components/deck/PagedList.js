import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Button } from '../Button.js';

const FIRST_PAGE = 4;
const PAGE = 50;

/** The first few of what may be thousands of rows, and a button for more. */
export function PagedList({ rows, renderRow }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_PAGE);
  if (rows.length === 0) return null;
  return (
    <View style={layout.tightStack}>
      <View role="list" style={layout.tightStack}>
        {rows.slice(0, shown).map((row, index) => (
          <View key={index} role="listitem">
            {renderRow(row)}
          </View>
        ))}
      </View>
      {rows.length > shown && (
        <Button
          kind="quiet"
          label={t('deck.preview.showMore', { count: Math.min(PAGE, rows.length - shown) })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
