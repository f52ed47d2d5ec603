import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberCityQuery, useSetMemberCityMutation } from '../../hooks/cities/useCities';
import { useErrorToast } from '../../hooks/shared/useErrorToast';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { playSaveHaptic } from '../../services/feedback';
import { CityPickerSheet } from '../shared/CityPickerSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CityProfileRow(): ReactNode {
  const { t } = useTranslation('cities');
  const { getName } = useFormatter();
  const showErrorToast = useErrorToast();
  const { data: city } = useMemberCityQuery();
  const mutation = useSetMemberCityMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveCity(cityId: number | null): void {
    setIsPickerOpen(false);
    mutation.mutate(cityId, {
      onSuccess: playSaveHaptic,
      onError: (error) => showErrorToast(error, () => saveCity(cityId)),
    });
  }

  return (
    <>
      <ListRow
        title={t('myCity')}
        subtitle={city ? getName(city) : t('notSet')}
        leading={<IconTile icon="location-outline" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CityPickerSheet onSelect={({ id }) => saveCity(id)} onClose={() => setIsPickerOpen(false)}>
          {city && (
            <ListRow
              title={t('remove')}
              leading={<IconTile icon="close" tone="neutral" />}
              onPress={() => saveCity(null)}
            />
          )}
        </CityPickerSheet>
      )}
    </>
  );
}
