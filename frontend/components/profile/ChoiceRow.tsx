import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceList, type ChoiceProps } from './ChoiceList';
import { choicePictures } from '../../constants/profilePictures';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Shows one answer, and opens its options in a sheet. */
export function ChoiceRow({ name, form }: ChoiceProps): ReactNode {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const option = form.choices[name];
  return (
    <>
      <ListRow
        leading={<Image source={choicePictures[option]} alt="" style={styles.picture} />}
        title={t(`fields.${name}`)}
        subtitle={t(`choices.${option}.title`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t(`fields.${name}`)} onClose={() => setIsSheetOpen(false)}>
          <ChoiceList name={name} form={form} onSelect={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: 36, height: 36 },
});
