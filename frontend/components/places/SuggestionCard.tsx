import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VenuePicture } from './VenuePicture';
import type { VenueDraft, VenueSuggestionRead, VenueSummary } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useVenueClosure } from '../../hooks/places/useVenueClosure';
import { useDismissSuggestionMutation } from '../../hooks/places/useVenueSuggestions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function SubjectRow({ venue, onPress }: { venue: VenueDraft; onPress: () => void }): ReactNode {
  const { t } = useTranslation('places');
  const details = [t(`diets.${venue.diet}`), t(`categories.${venue.category}`), venue.addressText];
  return (
    <ListRow
      title={venue.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<VenuePicture venue={{ cuisines: [], ...venue }} size={48} />}
      onPress={onPress}
    />
  );
}

function CloseVenueButton({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation('places');
  const { isPending, closeVenue } = useVenueClosure(venue);
  return (
    <Button
      isCompact
      variant="danger"
      label={t('closure.close')}
      isLoading={isPending}
      onPress={closeVenue}
    />
  );
}

export function SuggestionCard({ suggestion }: { suggestion: VenueSuggestionRead }): ReactNode {
  const { t } = useTranslation('places');
  const { formatTimeAgo } = useFormatter();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const dismissal = useDismissSuggestionMutation(suggestion.id);
  const { draft, venue, note } = suggestion;

  function openEditor(initialValues: VenueDraft): void {
    navigation.navigate('VenueEditor', { suggestionId: suggestion.id, initialValues });
  }

  async function dismissSuggestion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('queue.dismissTitle'),
      message: t('queue.dismissMessage'),
      confirmLabel: t('queue.dismissConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) dismissal.mutate();
  }

  return (
    <Card role="article">
      <Row isWrapping gap="sm" justify="space-between">
        <Badge
          isSmall
          label={draft ? t('queue.missing') : t('queue.closed')}
          tone={draft ? 'success' : 'warning'}
        />
        <Text variant="caption" color="secondaryText">
          {suggestion.authorName} · {formatTimeAgo(suggestion.createdAt)}
        </Text>
      </Row>
      {draft && <SubjectRow venue={draft} onPress={() => openEditor(draft)} />}
      {venue && (
        <SubjectRow venue={venue} onPress={() => navigation.navigate('Venue', { venueId: venue.id })} />
      )}
      {note !== '' && <Notice icon="chatbubble-outline" message={note} />}
      <ErrorNotice error={dismissal.error} onRetry={dismissal.mutate} />
      <Row isWrapping gap="sm" justify="flex-end">
        <Button
          isCompact
          variant="neutral"
          label={t('queue.dismiss')}
          isLoading={dismissal.isPending}
          onPress={dismissSuggestion}
        />
        {draft && <Button isCompact label={t('queue.review')} onPress={() => openEditor(draft)} />}
        {venue && <CloseVenueButton venue={venue} />}
      </Row>
    </Card>
  );
}
